import { ValueCheckScreen } from './ValueCheckScreen.jsx';

export const VALUE_CHECK_ROUTES = { ValueCheck: ValueCheckScreen };
