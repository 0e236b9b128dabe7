/** Returns `values` by label: `rate_limit` is labelled "Rate limit". */
export function createOptions<Value extends string>(
  values: readonly Value[],
): Record<string, Value> {
  return Object.fromEntries(
    values.map(value => [
      value.charAt(0).toUpperCase() + value.slice(1).replaceAll('_', ' '),
      value,
    ]),
  );
}
