const EMPTY_CUSTOMER = {
  id: null,
  email: '',
  phone: '',
  siteAddress: '',
  suburb: '',
};

/** The customer that an item names: a new one in its body, or an existing one in `meta`. */
export function getItemCustomer({ body, meta }) {
  return body.customer
    ? { ...EMPTY_CUSTOMER, ...body.customer }
    : meta.customer;
}
