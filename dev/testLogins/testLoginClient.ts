import type { SeedAccount } from 'dev/seed/createSeedAccount';
import type { TestAccountName } from 'dev/seed/testAccounts';
import { callControlServer } from 'dev/servers/control/controlClient';
import type { CalendarDate } from 'domain/calendar';
import type { User } from 'domain/user';

/** The number of newest scored sessions of a test login that have a recording. */
export const RECORDED_SESSION_COUNT = 3;

export type TestLoginRequest =
  /** The newest sessions of a named account get the words of their sample recordings. */
  | { name: TestAccountName; today: CalendarDate }
  /** Stored as given, apart from the uid. */
  | { account: SeedAccount };

export interface TestLogin {
  customToken: string;
  user: User;
}

/** Stores the account in the emulators under a new uid, and deletes an earlier one with its address. */
export function requestTestLogin(
  request: TestLoginRequest,
): Promise<TestLogin> {
  return callControlServer('POST', '/test-logins', request);
}
