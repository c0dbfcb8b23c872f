import { BACKUP_ROUTES } from './backup/routes.js';
import { CALCULATOR_ROUTES } from './calculators/routes.js';
import { CHAT_ROUTES } from './chat/routes.js';
import { FINISH_ROUTES } from './finish/routes.js';
import { HomeScreen } from './home/HomeScreen.jsx';
import { PrivacyScreen, TermsScreen } from './LegalScreens.jsx';
import { PaywallScreen } from './paywall/PaywallScreen.jsx';
import { PLAN_ROUTES } from './plan/routes.js';
import { ProjectEditorScreen } from './projects/ProjectEditorScreen.jsx';
import { ProjectScreen } from './projects/ProjectScreen.jsx';
import { ProjectsScreen } from './projects/ProjectsScreen.jsx';
import { SettingsScreen } from './settings/SettingsScreen.jsx';
import { SHOPPING_ROUTES } from './shopping/routes.js';
import { STASH_ROUTES } from './stash/routes.js';
import { SUPPORT_ROUTES } from './support/routes.js';
import { VALUE_CHECK_ROUTES } from './valueCheck/routes.js';

// Each table maps a route name to its screen. Route parameters are strings, except `inputs`, which is
// a JSON-serializable object that prefills a form.

export const SUBSCRIBER_ROUTES = {
  Home: HomeScreen,
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  ProjectEditor: ProjectEditorScreen,
  Settings: SettingsScreen,
  ...CALCULATOR_ROUTES,
  ...SHOPPING_ROUTES,
  ...STASH_ROUTES,
  ...VALUE_CHECK_ROUTES,
  ...FINISH_ROUTES,
  ...PLAN_ROUTES,
  ...BACKUP_ROUTES,
  ...CHAT_ROUTES,
};

export const LOCKED_ROUTES = { Paywall: PaywallScreen };

/** Reachable with or without a subscription. */
export const PUBLIC_ROUTES = { Terms: TermsScreen, Privacy: PrivacyScreen, ...SUPPORT_ROUTES };
