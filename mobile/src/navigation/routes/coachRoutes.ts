export const coachRoutes = {};
