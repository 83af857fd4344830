import {
  customerEditSchema,
  hasContactDetails,
} from '@kelpie/rules/customers/customerSchemas';
import { getPhoneDigits } from '@kelpie/rules/customers/phone';
import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import { foldText } from '../foldText.js';
import { InvalidRowError, parseRowValues } from '../importErrors.js';
import { readPhone } from './readPhone.js';

export const CUSTOMER_IMPORT_FIELDS = {
  name: { label: 'Name', normalize: foldText },
  email: { label: 'Email' },
  phone: { label: 'Phone', normalize: getPhoneDigits },
  siteAddress: { label: 'Address', normalize: foldText },
  suburb: { label: 'Suburb', normalize: foldText },
};

function joinParts(parts, separator = ' ') {
  return parts.filter(Boolean).join(separator);
}

export function readCustomerName({ name = '', firstName, lastName = '' }) {
  // Beside Surname alone, a Name column holds first names.
  const isFirstName = firstName === undefined && !name.endsWith(` ${lastName}`);
  return isFirstName
    ? joinParts([name, lastName])
    : name || joinParts([firstName, lastName]);
}

function readStreet(cells, kind) {
  const getPart = part => cells[kind + part];
  return joinParts(
    [
      getPart('Unit')?.replace(/^\d/, 'Unit $&'),
      joinParts([getPart('StreetNumber'), getPart('Line1')]),
      ...['Line2', 'Line3', 'Line4'].map(getPart),
    ],
    ', ',
  );
}

/** The site address or, in a row without one, the postal address. */
function readAddress(cells) {
  const hasPostalAddress = readStreet(cells, 'postal') || cells.postalSuburb;
  const kind =
    hasPostalAddress && !readStreet(cells, 'site') ? 'postal' : 'site';
  // A plain Suburb column also serves a Postal address column.
  const getPart = part => cells[kind + part] ?? cells[`site${part}`] ?? '';

  const street = readStreet(cells, kind);
  const suburb = getPart('Suburb');
  // Northern Territory postcodes lose their leading 0 too.
  const postcode = getPart('Postcode').replace(/^\d{3}$/, '0$&');
  const region = joinParts([getPart('State'), postcode]);
  const needsLocality = street && region && !street.endsWith(region);
  return {
    siteAddress: needsLocality
      ? `${formatSiteAddress({ siteAddress: street, suburb })} ${region}`
      : street,
    suburb,
  };
}

export function readCustomer(cells) {
  const customer = parseRowValues(
    customerEditSchema,
    {
      name: readCustomerName(cells),
      email: cells.email ?? '',
      phone: readPhone(cells.phone),
      ...readAddress(cells),
    },
    CUSTOMER_IMPORT_FIELDS,
  );
  if (!hasContactDetails(customer) && !customer.siteAddress) {
    throw new InvalidRowError('Has no email, phone or address');
  }
  return customer;
}
