/**
 * The digits of a whole or partial Australian phone number in national form,
 * so that "+61 491 570 006" and "0491-570-006" compare equal.
 */
export function getPhoneDigits(phone) {
  const digits = phone.replace(/\D/g, '');
  const hasCountryCode = /^\W*\+/.test(phone) || digits.length > 10;
  return hasCountryCode ? digits.replace(/^610?/, '0') : digits;
}
