export function getChangedValues<Values extends object>(
  initial: Values,
  current: Values,
): Partial<Values> {
  const changedValues: Partial<Values> = {};
  for (const name in current) {
    const isChanged = JSON.stringify(current[name]) !== JSON.stringify(initial[name]);
    if (isChanged) changedValues[name] = current[name];
  }
  return changedValues;
}

/** Returns the `fields` that the user changed. Writing only those keeps what a sync changed. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  changedValues: object,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in fields) {
    if (name in changedValues) changedFields[name] = fields[name];
  }
  return changedFields;
}
