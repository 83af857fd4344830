import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../Control/AppText';
import RowSection from '../../../Control/RowSection';
import { saveQuoteExtraIds } from '../../../Controller/Billing/quoteDraft';
import { useUninvoicedLines } from '../../../Hooks/useUninvoicedLines';
import { selectQuoteExtraIds } from '../../../Redux/quoteSelectors';
import LineCheckRow from '../../Payment/Items/LineCheckRow';

/** The time and parts that an accepted quote's price covers, unless the user unchecks them. */
const CoveredWork = ({ ticket, quote }) => {
  const dispatch = useDispatch();
  const extraIds = useSelector(state => selectQuoteExtraIds(state, quote.id));
  const { timeLines, partLines } = useUninvoicedLines(ticket);
  const lines = [...timeLines, ...partLines];

  return (
    lines.length > 0 && (
      <>
        <RowSection
          title="Covered by this price"
          items={lines}
          renderRow={line => (
            <LineCheckRow
              line={line}
              excludedIds={extraIds}
              onChange={ids => dispatch(saveQuoteExtraIds(quote.id, ids))}
            />
          )}
        />
        <AppText variant="caption" color="muted">
          These aren’t charged. Untick any extra work, and it’s offered on the
          next invoice.
        </AppText>
      </>
    )
  );
};

export default CoveredWork;
