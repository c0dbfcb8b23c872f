import { deviceInfoStandIn } from '../../dev/standIns/deviceInfo.js';
import { createFakeApiClients } from './fakeBackend.js';
import { createFakeNetwork } from './fakeNetwork.js';

export function createTestBackendServices() {
  return { ...createFakeApiClients(), network: createFakeNetwork(), deviceInfo: deviceInfoStandIn };
}
