import { createApiClients } from '../../src/utils/api/apiClients.js';
import { createBrowserNetwork } from '../standIns/browserNetwork.js';
import { deviceInfoStandIn } from '../standIns/deviceInfo.js';

export function createBrowserBackendServices() {
  return {
    ...createApiClients({ baseUrl: '/api' }),
    network: createBrowserNetwork(window),
    deviceInfo: deviceInfoStandIn,
  };
}
