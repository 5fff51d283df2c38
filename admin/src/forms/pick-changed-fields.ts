/**
 * The entries of `values` that differ from `initialValues`. Sending only these keeps what another
 * admin has meanwhile saved in the other fields.
 */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(initialValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
