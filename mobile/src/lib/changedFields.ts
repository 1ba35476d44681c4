/** Returns the fields of `values` that differ from `original`, so a save leaves a colleague's other edits intact. */
export function pickChangedFields<Values extends object>(
  original: Values,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};

  for (const name of Object.keys(values) as (keyof Values)[]) {
    if (JSON.stringify(values[name]) !== JSON.stringify(original[name]))
      changes[name] = values[name];
  }
  return changes;
}
