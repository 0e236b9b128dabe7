import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseServices } from './createFirebaseServices';

// React Native installs this class as a global on a phone, but not under Jest.
global.URL = jest.requireActual('react-native/Libraries/Blob/URL').URL;

const app = initializeApp({ apiKey: 'key', projectId: 'demo-spoke' });

afterAll(() => deleteApp(app));

it("sends a callable to the project's host with React Native's URL class", async () => {
  global.fetch = jest.fn(async () => Response.json({ result: {} }));
  const { api } = createFirebaseServices({
    app,
    persistence: inMemoryPersistence,
    uploadTransport: jest.fn(),
  });

  await api.call('requestCode', { email: 'sam@example.com' });

  expect(fetch).toHaveBeenCalledWith(
    'https://us-central1-demo-spoke.cloudfunctions.net/requestCode',
    expect.anything(),
  );
});
