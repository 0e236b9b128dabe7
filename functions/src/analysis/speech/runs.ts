/** `endIndex` is exclusive. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Returns the runs of true `flags`, joining runs that at most `maxGapLength` false ones separate. */
export function findRuns(
  flags: readonly boolean[],
  { minLength = 1, maxGapLength = 0 },
): IndexRange[] {
  const runs: IndexRange[] = [];
  for (const [index, flag] of flags.entries()) {
    if (!flag) {
      continue;
    }
    const lastRun = runs.at(-1);
    if (lastRun && index - lastRun.endIndex <= maxGapLength) {
      lastRun.endIndex = index + 1;
    } else {
      runs.push({ startIndex: index, endIndex: index + 1 });
    }
  }
  return runs.filter(run => run.endIndex - run.startIndex >= minLength);
}
