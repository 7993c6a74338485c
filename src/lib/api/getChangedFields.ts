/** Returns a PATCH body, which leaves alone the fields that changed elsewhere since `saved`. */
export function getChangedFields<Values extends object>(
  saved: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => value !== saved[name as keyof Values],
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
