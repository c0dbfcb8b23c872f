export const VALUE_CHECK_ROUTES = {};
