import { timeEntryRoutes } from './timeEntryRoutes.js';
import { timesheetRoutes } from './timesheetRoutes.js';

export const timeFeature = {
  routes: [...timeEntryRoutes, ...timesheetRoutes],
};
