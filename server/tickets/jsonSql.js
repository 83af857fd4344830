export function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** An SQL expression for the current row of `table` as the API's JSON. */
export function buildObjectSql({ table, fields, computedFields = {} }) {
  const columnEntries = fields.map(field => [
    field,
    `to_api_value(${toSnakeCase(table)}."${toSnakeCase(field)}")`,
  ]);
  const selectList = [...columnEntries, ...Object.entries(computedFields)]
    .map(([field, expression]) => `${expression} as "${field}"`)
    .join(', ');
  return `(select to_json(record) from (select ${selectList}) record)`;
}
