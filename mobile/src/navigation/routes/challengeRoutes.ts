export const challengeRoutes = {};
