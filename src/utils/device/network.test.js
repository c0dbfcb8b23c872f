import { DeviceEventEmitter, NativeModules } from 'react-native';
import { describeNetworkContract } from '../../../test/contracts/networkContract.js';
import { createNetwork } from './network.js';

// Only the native module is replaced, so the library's own JavaScript runs.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

function setNativeState(isConnected) {
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, details: null };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  return state;
}

const emitNativeState = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', setNativeState(isConnected));

beforeEach(() => {
  global.fetch = jest.fn();
  setNativeState(true);
});

describeNetworkContract('NetInfo', () => ({ network: createNetwork(), setOnline: emitNativeState }));

test('an unknown connection state counts as online', async () => {
  setNativeState(null);
  expect(await createNetwork().isOnline()).toBe(true);
});

test('isOnline detects a change that emitted no event', async () => {
  const network = createNetwork();
  setNativeState(false);
  await network.isOnline();
  setNativeState(true);
  expect(await network.isOnline()).toBe(true);
});

test('sends no reachability request', async () => {
  await createNetwork().isOnline();
  expect(global.fetch).not.toHaveBeenCalled();
});
