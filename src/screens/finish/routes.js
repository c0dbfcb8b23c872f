export const FINISH_ROUTES = {};
