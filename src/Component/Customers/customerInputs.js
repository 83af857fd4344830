// Autofill would offer the phone owner's details, not the customer's.
const NO_AUTOFILL = { autoComplete: 'off', autoCorrect: false };

/** TextField props for each field of a customer. */
export const CONTACT_INPUTS = {
  name: { ...NO_AUTOFILL, label: 'Customer name', autoCapitalize: 'words' },
  phone: { ...NO_AUTOFILL, label: 'Phone', inputMode: 'tel' },
  email: {
    ...NO_AUTOFILL,
    label: 'Email',
    inputMode: 'email',
    autoCapitalize: 'none',
  },
};

export const SITE_INPUTS = {
  siteAddress: {
    ...NO_AUTOFILL,
    label: 'Site address',
    autoCapitalize: 'words',
  },
  suburb: { ...NO_AUTOFILL, label: 'Suburb', autoCapitalize: 'words' },
};
