/** Returns the entries of `fields` that differ from `saved`. Objects are compared by value. */
export function pickChangedFields<Saved extends object>(
  saved: Saved,
  fields: Partial<Saved>,
): Partial<Saved> {
  const changedFields: Partial<Saved> = {};
  for (const name in fields) {
    const isChanged = JSON.stringify(fields[name]) !== JSON.stringify(saved[name]);
    if (isChanged) changedFields[name] = fields[name];
  }
  return changedFields;
}
