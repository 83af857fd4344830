export const AUDIT_CATEGORY_LABELS = {
  sign_in: 'Sign-ins',
  account: 'Account changes',
  deletion: 'Deletions',
  money: 'Money corrections',
};
