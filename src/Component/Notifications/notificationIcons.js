const ICONS_BY_TYPE = {
  assignment: 'account-arrow-left-outline',
  tickets_reassigned: 'account-arrow-left-outline',
  booking: 'calendar-clock-outline',
  reply: 'email-outline',
  quote: 'file-sign',
  new_ticket: 'clipboard-plus-outline',
  mail_failed: 'email-alert-outline',
  mailbox: 'email-alert-outline',
  card_problem: 'credit-card-remove-outline',
  account_locked: 'lock-alert-outline',
};

export function getNotificationIcon(type) {
  return ICONS_BY_TYPE[type] ?? 'bell-outline';
}
