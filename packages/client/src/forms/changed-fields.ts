/** Returns the entries of `values` that differ from `initialValues`, for an edit mutation. */
export function getChangedFields<Fields extends object>(
  initialValues: NoInfer<Fields>,
  values: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const name in values) {
    if (JSON.stringify(values[name]) !== JSON.stringify(initialValues[name])) {
      changedFields[name] = values[name];
    }
  }
  return changedFields;
}
