import { sweepAbandonedFiles } from './pendingFiles.js';

export const fileFeature = {
  jobs: { sweep_abandoned_files: sweepAbandonedFiles },
  cronItems: [{ task: 'sweep_abandoned_files', match: '20 * * * *' }],
};
