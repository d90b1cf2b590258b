/** Returns the fields of `values` that differ from `savedValues`, as the body of a PATCH. */
export function getChangedFields<Values extends object>(
  values: Values,
  savedValues: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const name in values) {
    if (values[name] !== savedValues[name]) changes[name] = values[name];
  }
  return changes;
}
