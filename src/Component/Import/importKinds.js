export const IMPORT_KINDS = {
  customers: {
    label: 'Customers',
    noun: 'customer',
    path: '/customers/import',
    xeroSteps: 'Open Contacts, and choose Export.',
    columns: 'Name, Email, Phone, Address and Suburb',
    matching:
      'A customer with the same email, or the same name and phone, is updated. An empty cell erases nothing.',
  },
  prices: {
    label: 'Price list',
    noun: 'item',
    path: '/price-items/import',
    xeroSteps: 'Open Products and services, and export them as CSV.',
    columns: 'Code, Description and Price ex GST (or Price inc GST)',
    matching:
      'An item with the same code, or with no code and the same description, is updated. Nothing is deleted.',
  },
};
