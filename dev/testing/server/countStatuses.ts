/** Returns the number of responses with each `status`. */
export function countStatuses(
  responses: { status: string }[],
): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
