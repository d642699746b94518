/** Returns the entries of `fields` that differ from `saved`. Objects are compared by identity. */
export function pickChangedFields<Saved extends object>(
  saved: Saved,
  fields: Partial<Saved>,
): Partial<Saved> {
  const changedFields: Partial<Saved> = {};
  for (const name in fields) {
    if (fields[name] !== saved[name]) changedFields[name] = fields[name];
  }
  return changedFields;
}
