export const streakRoutes = {};
