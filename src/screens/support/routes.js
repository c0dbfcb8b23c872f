import { SupportScreen } from './SupportScreen.jsx';

export const SUPPORT_ROUTES = { Support: SupportScreen };
