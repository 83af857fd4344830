import { XERO_DOCUMENTS_PER_FILE } from '@kelpie/rules/reports/accountingExports';
import { getExportTotals } from '../../../API/ExportAPI';
import Banner from '../../../Control/Banner';
import QueryState from '../../../Control/QueryState';
import { useServerData } from '../../../Hooks/useServerData';
import BasisTotals from './BasisTotals';

/** What the export `type` adds up to over `range`. */
const ExportTotals = ({ type, range }) => {
  const query = useServerData(getExportTotals, range, { isCached: false });
  const isXero = type === 'xero-invoices';

  return (
    <QueryState query={query} errorTitle="Couldn’t load the totals">
      {({ accrual, cash }) => (
        <>
          {isXero && accrual.count > XERO_DOCUMENTS_PER_FILE && (
            <Banner
              isInline
              tone="warning"
              icon="file-multiple-outline"
              message={`Xero imports ${XERO_DOCUMENTS_PER_FILE} invoices at a time. Choose “Email to me” to get this period in parts.`}
            />
          )}
          {type !== 'payments' && (
            <BasisTotals title="Invoiced (accrual basis)" basis={accrual} />
          )}
          {!isXero && (
            <BasisTotals title="Received (cash basis)" basis={cash} />
          )}
        </>
      )}
    </QueryState>
  );
};

export default ExportTotals;
