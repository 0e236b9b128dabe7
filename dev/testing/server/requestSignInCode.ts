import { CODE_LENGTH } from 'domain/signIn';

import { createTestClient } from './createTestClient';
import type { TestServer } from './startTestServer';

/** Calls requestCode and returns the code that the SMTP server received. */
export async function requestSignInCode(
  { services, smtpServer }: TestServer,
  email: string,
): Promise<string> {
  const client = createTestClient(services);
  const { status } = await client.call('requestCode', { email });
  const message = smtpServer.messages.at(-1);
  if (status !== 'sent' || !message) {
    throw new Error(`requestCode must send a message, got status ${status}`);
  }
  return message.subject.slice(0, CODE_LENGTH);
}
