import {
  EXPORT_LABELS,
  dateRangeSchema,
  exportOptionsSchema,
} from '@kelpie/rules/reports/accountingExports';
import { z } from 'zod';
import { getBusiness } from '../business/businessQueries.js';
import { assertExportSize, buildExportDownload } from './accountingExports.js';
import { createCsvDownload } from './csv.js';
import { queueExportMail, sendExportMail } from './exportMail.js';
import { getGstSummary } from './gstSummary.js';

const typeParamsSchema = z.object({ type: z.enum(Object.keys(EXPORT_LABELS)) });

async function addTimeZone(db, range) {
  const { timeZone } = await getBusiness(db);
  return { ...range, timeZone };
}

export const exportFeature = {
  routes: [
    {
      method: 'GET',
      url: '/exports/totals',
      summary: 'Get the sales, payments and GST that a date range exports',
      access: 'admin',
      requestsPerMinute: 300,
      schema: { querystring: dateRangeSchema },
      async handler({ db, query }) {
        return getGstSummary(db, await addTimeZone(db, query));
      },
    },
    {
      method: 'GET',
      url: '/exports/:type/csv',
      summary: 'Download payments, a GST summary or Xero sales invoices',
      access: 'admin',
      requestsPerMinute: 60,
      schema: { params: typeParamsSchema, querystring: exportOptionsSchema },
      async handler({ db, params, query, reply }) {
        const options = await addTimeZone(db, { ...query, ...params });
        await assertExportSize(db, options);
        return createCsvDownload(reply, await buildExportDownload(db, options));
      },
    },
    {
      method: 'POST',
      url: '/exports/:type/email',
      summary: 'Email an export to the signed-in admin',
      access: 'admin',
      requestsPerMinute: 30,
      schema: { params: typeParamsSchema, body: exportOptionsSchema },
      async handler(context) {
        const { db, user, params, body } = context;
        const options = await addTimeZone(db, { ...body, ...params });
        await assertExportSize(db, options);
        await queueExportMail(context, options);
        return { email: user.email };
      },
    },
  ],
  jobs: { send_export_mail: sendExportMail },
};
