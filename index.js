import { AppRegistry } from 'react-native';
import { createElement } from 'react';
import appConfig from './app.json';
import { App } from './src/App.jsx';
import { createDeviceServices } from './src/utils/device/deviceServices.js';

const services = createDeviceServices();
const Root = () => createElement(App, { services });

AppRegistry.registerComponent(appConfig.name, () => Root);
