import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createAdminApp } from './adminApp';

const createIsolatedApp = () => createAdminApp(`demo-${randomUUID()}`);

afterAll(() => Promise.all(getApps().map(deleteApp)));

it('keeps the Firestore documents of two project ids apart', async () => {
  const document = getFirestore(createIsolatedApp()).doc('users/ada');
  const otherDocument = getFirestore(createIsolatedApp()).doc('users/ada');

  await document.set({ timezone: 'UTC' });

  expect((await document.get()).exists).toBe(true);
  expect((await otherDocument.get()).exists).toBe(false);
});

it('keeps the Auth users of two project ids apart', async () => {
  const auth = getAuth(createIsolatedApp());
  const otherAuth = getAuth(createIsolatedApp());

  await auth.createUser({ uid: 'ada' });

  expect((await auth.listUsers()).users).toHaveLength(1);
  expect((await otherAuth.listUsers()).users).toHaveLength(0);
});

it('retries a transaction that the emulator reports as closed', async () => {
  const operation = jest
    .fn()
    .mockRejectedValueOnce(
      new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
    )
    .mockResolvedValue('committed');

  expect(
    await getFirestore(createIsolatedApp()).runTransaction(operation),
  ).toBe('committed');
});
