export const SAMPLE_BUSINESS = {
  name: 'Inner West Trade Services',
  abn: '51824753556',
  address: '8 Example Lane, Leichhardt NSW 2040',
  phone: '(02) 5550 0140',
  timeZone: 'Australia/Sydney',
  hourlyRateCents: 10_000,
  paymentTermsDays: 14,
  bankAccountName: 'Inner West Trade Services',
  bankBsb: '000-000',
  bankAccountNumber: '12345678',
};
