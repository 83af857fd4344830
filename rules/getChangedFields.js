/** The `values` that differ from `record`. Saving only these keeps a colleague's edit of another field. */
export function getChangedFields(record, values) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== undefined && value !== record[field],
    ),
  );
}
