import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// NetInfo's own JavaScript runs on this module, which it reads when it is imported.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(),
};
NativeModules.RNCNetInfo = nativeModule;
const { createConnectivity } = jest.requireActual('./createConnectivity');

const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

const fetchMock = jest
  .spyOn(globalThis, 'fetch')
  .mockResolvedValue({ status: 204 });

jest.useFakeTimers();

async function subscribeInState(state) {
  nativeModule.getCurrentState.mockResolvedValue(state);
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { listener, unsubscribe };
}

function changeState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

it.each([
  [WIFI, true],
  [NO_NETWORK, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'unknown', isConnected: false }, true],
  [{ ...WIFI, isInternetReachable: false }, true],
])('reports %j as isOnline %s', async (state, expectedIsOnline) => {
  const { listener } = await subscribeInState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

it('reports a reconnection', async () => {
  const { listener } = await subscribeInState(NO_NETWORK);

  changeState(WIFI);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('does not report a change of network details', async () => {
  const { listener } = await subscribeInState(WIFI);

  changeState({ ...WIFI, details: { strength: 40 } });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a reconnection that had no event when the app becomes active', async () => {
  const { listener } = await subscribeInState(NO_NETWORK);
  nativeModule.getCurrentState.mockResolvedValue(WIFI);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock
    .lastCall;

  handleAppStateChange('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('stops reporting after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeInState(NO_NETWORK);

  unsubscribe();
  changeState(WIFI);

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('sends no reachability request', async () => {
  await subscribeInState(WIFI);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
