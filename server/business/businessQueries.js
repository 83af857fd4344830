const BUSINESS_FIELDS = [
  'name',
  'abn',
  'address',
  'phone',
  'timeZone',
  'hourlyRateCents',
  'paymentTermsDays',
  'bankAccountName',
  'bankBsb',
  'bankAccountNumber',
];

export function getBusiness(db) {
  return db
    .selectFrom('business')
    .select(BUSINESS_FIELDS)
    .executeTakeFirstOrThrow();
}

export function updateBusiness(db, changes) {
  return db
    .updateTable('business')
    .set(changes)
    .returning(BUSINESS_FIELDS)
    .executeTakeFirstOrThrow();
}
