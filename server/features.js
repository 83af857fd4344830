import { attachmentFeature } from './attachments/index.js';
import { auditFeature } from './audit/index.js';
import { authFeature } from './auth/index.js';
import { billingFeature } from './billing/index.js';
import { businessFeature } from './business/index.js';
import { cardFeature } from './card/index.js';
import { customerFeature } from './customers/index.js';
import { exportFeature } from './exports/index.js';
import { fileFeature } from './files/index.js';
import { importFeature } from './imports/index.js';
import { mailFeature } from './mail/index.js';
import { messageFeature } from './messages/index.js';
import { noteFeature } from './notes/index.js';
import { scheduleFeature } from './schedule/index.js';
import { notificationFeature } from './notifications/index.js';
import { partFeature } from './parts/index.js';
import { pushFeature } from './push/index.js';
import { reportFeature } from './reports/index.js';
import { quoteFeature } from './quotes/index.js';
import { syncFeature } from './sync/index.js';
import { systemFeature } from './system/index.js';
import { ticketFeature } from './tickets/index.js';
import { timeFeature } from './time/index.js';
import { userFeature } from './users/index.js';

/**
 * A feature is an object with any of:
 * - `routes`: see http/registerRoute.js.
 * - `jobs`: `{ job_name: (services, payload, job) => Promise }`.
 * - `cronItems`: `[{ task: 'job_name', match: '* * * * *' }]`.
 * - `start(services)`: starts a long-lived process and resolves to
 *   `{ stop, services }`, where `services` are added to the shared ones.
 */
export const features = [
  systemFeature,
  authFeature,
  userFeature,
  businessFeature,
  auditFeature,
  customerFeature,
  importFeature,
  ticketFeature,
  mailFeature,
  messageFeature,
  noteFeature,
  fileFeature,
  attachmentFeature,
  timeFeature,
  scheduleFeature,
  partFeature,
  quoteFeature,
  billingFeature,
  cardFeature,
  reportFeature,
  exportFeature,
  syncFeature,
  notificationFeature,
  pushFeature,
];

export const routes = features.flatMap(feature => feature.routes ?? []);
