// An address and its suburb go together, so that two sites are never mixed.
const FIELD_GROUPS = [['email'], ['phone'], ['siteAddress', 'suburb']];

/** The contact details that `source` has and `customer` lacks. */
export function getMissingDetails(customer, source) {
  const missingFields = FIELD_GROUPS.filter(fields =>
    fields.every(field => !customer[field]),
  ).flat();

  return Object.fromEntries(
    missingFields
      .filter(field => source[field])
      .map(field => [field, source[field]]),
  );
}
