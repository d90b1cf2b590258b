/** Returns the fields of `values` that differ from `savedValues`, as the body of a PATCH. */
export function getChangedFields<Values extends object>(
  values: Values,
  savedValues: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    // A list is a new array each time, so values are compared as JSON.
    const isChanged = JSON.stringify(values[name]) !== JSON.stringify(savedValues[name]);
    if (isChanged) changes[name] = values[name];
  }
  return changes;
}
