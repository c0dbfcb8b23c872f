import { LOCKED_ROUTES, PUBLIC_ROUTES, SUBSCRIBER_ROUTES } from '../../src/screens/routes.js';
import { getRoutePath } from './routePath.js';

// `inputs` is the only route parameter that is not a string.
const createScreenConfig = routeName => ({
  path: getRoutePath(routeName),
  parse: { inputs: JSON.parse },
  stringify: { inputs: JSON.stringify },
});

const routeNames = Object.keys({ ...SUBSCRIBER_ROUTES, ...LOCKED_ROUTES, ...PUBLIC_ROUTES });

/** Gives each route a URL (ProjectEditor is /project-editor?projectId=…), so that Reload and Back work. */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(routeNames.map(name => [name, createScreenConfig(name)])),
  },
};
