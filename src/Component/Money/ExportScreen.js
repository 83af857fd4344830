import {
  DEFAULT_ACCOUNT_CODE,
  EXPORT_LABELS,
  exportOptionsSchema,
  listRangePresets,
} from '@kelpie/rules/reports/accountingExports';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { emailExport, getExportFile } from '../../API/ExportAPI';
import ButtonRow from '../../Control/ButtonRow';
import FormField from '../../Control/FormField';
import Screen from '../../Control/Screen';
import SelectField from '../../Control/SelectField';
import SyncBanner from '../../Control/SyncBanner';
import { shareServerFile } from '../../Controller/Files/serverFiles';
import { saveLocalRecord } from '../../Controller/localRecords';
import { useSchemaForm } from '../../Hooks/useSchemaForm';
import { useServerWrite } from '../../Hooks/useServerWrite';
import { selectLocalRecord, selectTimeZone } from '../../Redux/selectors';
import { getToday } from '../../Utils/formatDate';
import { showSuccessToast } from '../../Utils/toast';
import DateRangeFields from './Page/DateRangeFields';
import ExportTotals from './Page/ExportTotals';

const ACCOUNT_CODE_RECORD = 'xeroAccountCode';
const TYPE_HINTS = {
  'gst-summary': 'Sales and GST for your BAS.',
  payments: 'Every payment and refund, to match with the bank.',
  'xero-invoices': 'Import it into Xero as “Tax exclusive”.',
};
const TYPE_OPTIONS = Object.entries(EXPORT_LABELS).map(([value, label]) => ({
  value,
  label,
  subtitle: TYPE_HINTS[value],
}));

const ExportScreen = () => {
  const dispatch = useDispatch();
  const presets = listRangePresets(getToday(useSelector(selectTimeZone)));
  const savedAccountCode = useSelector(state =>
    selectLocalRecord(state, ACCOUNT_CODE_RECORD),
  );
  const [type, setType] = useState('gst-summary');
  const form = useSchemaForm(exportOptionsSchema, {
    from: presets[0].from,
    to: presets[0].to,
    accountCode: savedAccountCode ?? DEFAULT_ACCOUNT_CODE,
  });
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const writeEmail = useServerWrite(emailExport);

  const createSubmitHandler = sendExport =>
    form.handleSubmit(async options => {
      await dispatch(saveLocalRecord(ACCOUNT_CODE_RECORD, options.accountCode));
      await sendExport({ ...options, type });
    });

  const shareFile = options =>
    dispatch(shareServerFile(getExportFile(options)));

  const emailFile = async options => {
    const response = await writeEmail(options);
    if (response) {
      showSuccessToast('Emailing the export', response.email);
    }
  };

  return (
    <Screen
      title="For the accountant"
      banner={<SyncBanner />}
      footer={
        <ButtonRow
          secondary={{
            title: 'Email to me',
            icon: 'email-outline',
            onPress: createSubmitHandler(emailFile),
          }}
          primary={{
            title: 'Share CSV',
            icon: 'share-variant-outline',
            onPress: createSubmitHandler(shareFile),
          }}
        />
      }
    >
      <SelectField
        label="Export"
        options={TYPE_OPTIONS}
        value={type}
        hint={TYPE_HINTS[type]}
        onChange={setType}
      />
      <DateRangeFields form={form} range={{ from, to }} presets={presets} />
      {(type === 'xero-invoices' || form.formState.errors.accountCode) && (
        <FormField
          control={form.control}
          name="accountCode"
          label="Sales account code in Xero"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {from <= to && <ExportTotals type={type} range={{ from, to }} />}
    </Screen>
  );
};

export default ExportScreen;
