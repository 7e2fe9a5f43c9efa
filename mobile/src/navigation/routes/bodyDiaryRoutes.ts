export const bodyDiaryRoutes = {};
