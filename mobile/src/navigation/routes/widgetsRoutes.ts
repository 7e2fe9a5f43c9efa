export const widgetsRoutes = {};
