// Entry point of debug phone builds: the real adapters, with the billing stand-in.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement } from 'react';
import { AppRegistry, DevSettings } from 'react-native';
import appConfig from '../app.json';
import { App } from '../src/App.jsx';
import { createDeviceServices } from '../src/utils/device/deviceServices.js';
import { loadSampleData } from './sampleData/index.js';
import { createBillingStandIn, PURCHASE_OUTCOMES } from './standIns/billing.js';

const deviceServices = createDeviceServices();
const { billing, controls } = createBillingStandIn({
  storage: createAsyncStorage('piecewise-dev'),
  clock: deviceServices.clock,
});
const services = { ...deviceServices, billing };

function addMenuItem(title, action) {
  DevSettings.addMenuItem(title, async () => {
    await action();
    DevSettings.reload();
  });
}

PURCHASE_OUTCOMES.forEach(outcome =>
  addMenuItem(`Purchase outcome: ${outcome}`, () => controls.setPurchaseOutcome(outcome)),
);
addMenuItem('Expire the subscription', controls.expireSubscription);
addMenuItem('Add a purchase to restore', controls.addRestorablePurchase);
addMenuItem('Store unreachable', () => controls.setUnreachable(true));
addMenuItem('Store reachable', () => controls.setUnreachable(false));
addMenuItem('Load sample data', () => loadSampleData(services));

const Root = () => createElement(App, { services });
AppRegistry.registerComponent(appConfig.name, () => Root);
