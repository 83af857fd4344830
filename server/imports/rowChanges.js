/** The `values` that differ from `record`, or null. An empty value is never a change. */
export function getChanges(fields, record, values) {
  const changedEntries = Object.entries(values).filter(([field, value]) => {
    const { normalize = String } = fields[field];
    return value !== '' && normalize(value) !== normalize(record[field]);
  });
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}

export function describeChanges(fields, record, changes) {
  return Object.entries(changes)
    .map(([field, value]) => {
      const { label, format = String } = fields[field];
      return record[field] === ''
        ? `${label} added: ${format(value)}`
        : `${label}: ${format(record[field])} → ${format(value)}`;
    })
    .join('\n');
}
