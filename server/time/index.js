import { timeEntryRoutes } from './timeEntryRoutes.js';

export const timeFeature = {
  routes: timeEntryRoutes,
};
