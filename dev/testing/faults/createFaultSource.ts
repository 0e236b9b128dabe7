import { createRandom, type Random } from 'dev/seed/createRandom';

/** The probability that one execution of each operation fails. */
const FAULT_PROBABILITIES = {
  syncAccount: 0.15,
  createUploadUrl: 0.15,
  upload: 0.2,
  analyseSession: 0.25,
  analysis: 0.05,
  transcription: 0.15,
  scoring: 0.15,
  extraction: 0.1,
  storageWrite: 0.03,
  reconnection: 0.4,
};

export type Operation = keyof typeof FAULT_PROBABILITIES;

/** Returns the fault to inject into this execution of `operation`, or null. */
export type DrawFault = <Fault extends string>(
  operation: Operation,
  faults: readonly Fault[],
) => Fault | null;

export function createFaultSource(seed: string) {
  const injectedFaults = new Set<`${Operation}: ${string}`>();
  let isEnabled = true;

  /** Each operation of each phone has its own sequence, which the order of I/O cannot change. */
  function createPhoneFaults(uid: string): DrawFault {
    const sequences: Partial<Record<Operation, Random>> = {};
    return (operation, faults) => {
      const random = (sequences[operation] ??= createRandom(
        `${seed} ${uid} ${operation}`,
      ));
      if (
        !isEnabled ||
        random.getNumber(0, 1) >= FAULT_PROBABILITIES[operation]
      ) {
        return null;
      }
      const fault = random.pickItem(faults);
      injectedFaults.add(`${operation}: ${fault}`);
      return fault;
    };
  }

  return {
    injectedFaults,
    createPhoneFaults,
    disableFaults() {
      isEnabled = false;
    },
  };
}
