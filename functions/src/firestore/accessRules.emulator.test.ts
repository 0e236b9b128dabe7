import {
  deleteDoc,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createScoredSession, createSpunDraw } from 'dev/seed/sessions';
import {
  createRulesEnvironment,
  isAllowed,
} from 'dev/testing/server/createRulesEnvironment';

const { user, goal } = createSeedAccount();

const DOCUMENTS = [
  { path: 'users/user-1', data: user, ownerOperations: ['get', 'update'] },
  {
    path: 'users/user-1/goals/current',
    data: goal,
    ownerOperations: ['get', 'update', 'create'],
  },
  {
    path: 'users/user-1/draws/2027-01-14',
    data: createSpunDraw(),
    ownerOperations: ['get', 'list'],
  },
  {
    path: 'users/user-1/sessions/a',
    data: createScoredSession(),
    ownerOperations: ['get', 'list'],
  },
  ...[
    'users/user-1/goals/other',
    'users/user-1/feedback/a',
    'users/user-1/usage/2027-01-14',
    'users/user-1/mediaCleanups/a',
    'users/user-1/rateLimits/uploads',
    'signInCodes/a',
    'rateLimits/a',
    'purchases/a',
    'accountCleanups/user-1',
  ].map(path => ({ path, data: goal, ownerOperations: [] })),
];

let environment;
let owner;
let otherUser;
let signedOutClient;

beforeAll(async () => {
  environment = await createRulesEnvironment();
  owner = environment.authenticatedContext('user-1').firestore();
  otherUser = environment.authenticatedContext('user-2').firestore();
  signedOutClient = environment.unauthenticatedContext().firestore();
});
beforeEach(() =>
  environment.withSecurityRulesDisabled(context => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    DOCUMENTS.forEach(({ path, data }) =>
      batch.set(doc(firestore, path), data),
    );
    return batch.set(doc(firestore, 'users/user-2'), user).commit();
  }),
);
afterAll(() => environment.cleanup());

function deleteAsServer(path) {
  return environment.withSecurityRulesDisabled(context =>
    deleteDoc(doc(context.firestore(), path)),
  );
}

async function listAllowedOperations(firestore, { path, data }) {
  const reference = doc(firestore, path);
  const updatedAt = serverTimestamp();
  const results = {
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(reference.parent)),
    update: await isAllowed(updateDoc(reference, { updatedAt })),
    delete: await isAllowed(deleteDoc(reference)),
    create: await isAllowed(
      deleteAsServer(path).then(() =>
        setDoc(reference, { ...data, updatedAt }),
      ),
    ),
  };
  return Object.keys(results).filter(operation => results[operation]);
}

describe.each(DOCUMENTS)('$path', document => {
  it(`allows the owner [${document.ownerOperations}]`, async () => {
    expect(await listAllowedOperations(owner, document)).toEqual(
      document.ownerOperations,
    );
  });

  it('allows another user nothing', async () => {
    expect(await listAllowedOperations(otherUser, document)).toEqual([]);
  });

  it('allows a signed-out client nothing', async () => {
    expect(await listAllowedOperations(signedOutClient, document)).toEqual([]);
  });
});

it.each(['goals/current', 'draws/2027-01-14', 'sessions/a'])(
  'allows a deleted account nothing on its %s',
  async subpath => {
    await deleteAsServer('users/user-1');

    const operations = await listAllowedOperations(owner, {
      path: `users/user-1/${subpath}`,
      data: goal,
    });

    expect(operations).toEqual([]);
  },
);

it.each(['sessions', 'feedback'])(
  'denies a collection group query on %s',
  async collectionId => {
    expect(await isAllowed(getDocs(collectionGroup(owner, collectionId)))).toBe(
      false,
    );
  },
);
