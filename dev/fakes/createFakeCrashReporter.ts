import type { CrashReporter } from 'services/crashReporter/CrashReporter';

interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {
    errors,
    captureError(error) {
      errors.push(error);
    },
  };
}
