import { randomUUID } from 'node:crypto';

import type { SeedAccount } from 'dev/seed/createSeedAccount';
import { getLatestSignInCode } from 'dev/servers/control/controlClient';
import type { User } from 'domain/user';

import type { Phone } from './Phone';

/** Returns an address without an account or a used rate limit. */
export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Submits `email` on the Sign-in screen and returns the code that the SMTP server received. */
async function requestCode(phone: Phone, email: string): Promise<string> {
  await phone.page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await phone.pressButton('E-mail me a code');
  await phone.getByText('Check your e-mail').waitFor();
  const signInCode = await getLatestSignInCode(email);
  if (!signInCode) {
    throw new Error(`No code was mailed to ${email}`);
  }
  return signInCode.code;
}

async function enterCode(phone: Phone, code: string): Promise<void> {
  await phone.page.getByLabel('Six-digit code').fill(code);
}

export async function signInWithCode(
  phone: Phone,
  email = createEmailAddress(),
): Promise<void> {
  await enterCode(phone, await requestCode(phone, email));
  await phone.getByText('Check your e-mail').waitFor({ state: 'detached' });
}

/** Stores `account` in Firestore under a new uid, signs in and waits until the phone has restored it. */
export async function signInToAccount(
  phone: Phone,
  account: SeedAccount,
): Promise<User> {
  const controls = await phone.getControls();
  const user = await controls.evaluate(
    ({ signInToTestLogin }, seed) => signInToTestLogin({ account: seed }),
    account,
  );
  await phone.page
    .getByRole('heading')
    .filter({ hasNotText: 'Welcome back' })
    .first()
    .waitFor();
  return user;
}

/** `scenarios` and `focusSkill` are the labels on the Goals screen. */
export async function completeGoals(
  phone: Phone,
  scenarios = ['Job interviews'],
  focusSkill = 'Confidence',
): Promise<void> {
  for (const name of scenarios) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  await phone.page.getByRole('radio', { name: focusSkill }).click();
  await phone.pressButton('Continue');
}
