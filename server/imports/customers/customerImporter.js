import { getPhoneDigits } from '@kelpie/rules/customers/phone';
import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import { importQuerySchema } from '@kelpie/rules/imports';
import { foldText } from '../foldText.js';
import {
  listMatchableCustomers,
  saveCustomers,
} from './customerImportQueries.js';
import { customerLayout } from './customerLayout.js';
import {
  CUSTOMER_IMPORT_FIELDS,
  readCustomer,
  readCustomerName,
} from './readCustomer.js';

// Households and offices share a phone and an address, so those need the name too.
function getCustomerKeys({ name, email, phone, siteAddress }) {
  return [
    email && `email\n${email}`,
    phone && `phone\n${getPhoneDigits(phone)}\n${name}`,
    siteAddress && `address\n${siteAddress}\n${name}`,
  ].map(foldText);
}

function describeCustomer(customer) {
  return [customer.phone, customer.email, formatSiteAddress(customer)]
    .filter(Boolean)
    .join(' · ');
}

export const customerImporter = {
  url: '/customers/import',
  summary: 'Import customers from a CSV file, or preview the import',
  querySchema: importQuerySchema,
  recordName: 'customer',
  layout: customerLayout,
  fields: CUSTOMER_IMPORT_FIELDS,
  readName: readCustomerName,
  createRowReader: () => readCustomer,
  describeValues: describeCustomer,
  getKeys: getCustomerKeys,
  listRecords: listMatchableCustomers,
  applyPlan: saveCustomers,
};
