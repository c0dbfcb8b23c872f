import { deviceInfoStandIn } from '../../dev/standIns/deviceInfo.js';
import { describeApiClientsContract } from '../contracts/apiClientsContract.js';
import { describeDeviceInfoContract } from '../contracts/deviceInfoContract.js';
import { describeNetworkContract } from '../contracts/networkContract.js';
import { createFakeApiClients } from './fakeBackend.js';
import { createFakeNetwork } from './fakeNetwork.js';

describeApiClientsContract('fakes', createFakeApiClients);
describeDeviceInfoContract('stand-in', deviceInfoStandIn);
describeNetworkContract('browser stand-in', () => {
  const network = createFakeNetwork();
  return { network, setOnline: network.setOnline };
});
