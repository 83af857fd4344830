import { useSelector } from 'react-redux';
import CheckRow from '../../../Control/CheckRow';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatLineDetail } from '../../../Utils/formatLineDetail';
import Amount from '../../Invoice/Control/Amount';

/** A priced line for the ticket's record `recordId`, which the user can leave off the `draft`. */
const LineCheckRow = ({ line, recordId, draft }) => {
  const timeZone = useSelector(selectTimeZone);
  const [setIncluded] = useSingleFlight(isIncluded =>
    draft.setIncluded(recordId, isIncluded),
  );

  return (
    <CheckRow
      label={line.description}
      hint={formatLineDetail(line, timeZone)}
      trailing={<Amount cents={line.amountCents} />}
      value={!draft.excludedIds.includes(recordId)}
      onChange={setIncluded}
    />
  );
};

export default LineCheckRow;
