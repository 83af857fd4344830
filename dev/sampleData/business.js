export const SAMPLE_BUSINESS = {
  name: 'Inner West Trade Services',
  abn: '51824753556',
  address: '8 Example Lane, Leichhardt NSW 2040',
  phone: '(02) 5550 0140',
  timeZone: 'Australia/Sydney',
  hourlyRateCents: 10_000,
  paymentTermsDays: 14,
  bankAccountName: 'Inner West Trade Services',
  bankBsb: '000000',
  bankAccountNumber: '12345678',
};

export const SAMPLE_MAIL_FROM = `${SAMPLE_BUSINESS.name} <jobs@innerwest.example>`;

export const SAVED_REPLIES = [
  {
    title: 'On my way',
    bodyHtml:
      '<p>I’m on my way, and should be with you in about <b>30 minutes</b>.</p>',
  },
  {
    title: 'Ask for photos',
    bodyHtml:
      '<p>So that I bring the right parts, could you send a photo of:</p><ul><li>the fault</li><li>the label with the model number</li></ul>',
  },
];
