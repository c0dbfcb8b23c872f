/* global process -- Babel replaces process.env.PIECEWISE_API_URL with its value at build time. */
import { createApiClients } from '../api/apiClients.js';
import { deviceInfo } from './deviceInfo.js';
import { createNetwork } from './network.js';

export function createBackendServices() {
  return {
    ...createApiClients({ baseUrl: process.env.PIECEWISE_API_URL }),
    network: createNetwork(),
    deviceInfo,
  };
}
