import { businessEditSchema } from '@kelpie/rules/business/businessSchemas';
import { getChangedFields } from '@kelpie/rules/getChangedFields';
import { recordAuditEvent } from '../audit/auditQueries.js';
import { getBusiness, updateBusiness } from './businessQueries.js';

const SETTING_LABELS = {
  name: 'name',
  abn: 'ABN',
  address: 'address',
  phone: 'phone number',
  timeZone: 'time zone',
  hourlyRateCents: 'hourly rate',
  paymentTermsDays: 'payment terms',
  bankAccountName: 'bank account name',
  bankBsb: 'BSB',
  bankAccountNumber: 'bank account number',
};

const listFormat = new Intl.ListFormat('en-AU');

async function editBusiness(context, edit) {
  const business = await getBusiness(context.db);
  const changedLabels = Object.keys(getChangedFields(business, edit)).map(
    field => SETTING_LABELS[field],
  );
  if (changedLabels.length === 0) {
    return business;
  }

  await recordAuditEvent(
    context,
    'account',
    `Changed the business’s ${listFormat.format(changedLabels)}`,
  );
  return updateBusiness(context.db, edit);
}

export const businessFeature = {
  routes: [
    {
      method: 'GET',
      url: '/business',
      summary: 'Get the business settings',
      access: 'user',
      handler: ({ db }) => getBusiness(db),
    },
    {
      method: 'PATCH',
      url: '/business',
      summary: 'Change the business settings',
      access: 'admin',
      schema: { body: businessEditSchema },
      handler: context => editBusiness(context, context.body),
    },
  ],
};
