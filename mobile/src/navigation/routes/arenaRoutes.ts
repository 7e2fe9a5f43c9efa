export const arenaRoutes = {};
