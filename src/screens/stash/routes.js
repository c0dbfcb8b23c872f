export const STASH_ROUTES = {};
