import { getLineSourceId } from '@kelpie/rules/billing/lineItems';
import { useSelector } from 'react-redux';
import CheckRow from '../../../Control/CheckRow';
import { useSingleFlight } from '../../../Hooks/useSingleFlight';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatLineDetail } from '../../../Utils/formatLineDetail';
import Amount from '../../Invoice/Control/Amount';

/** The line of a time entry or part, checked unless its id is in `excludedIds`. `onChange` gets the new list. */
const LineCheckRow = ({ line, excludedIds, onChange }) => {
  const sourceId = getLineSourceId(line);
  const timeZone = useSelector(selectTimeZone);
  const [setIncluded] = useSingleFlight(isIncluded =>
    onChange(
      isIncluded
        ? excludedIds.filter(id => id !== sourceId)
        : [...excludedIds, sourceId],
    ),
  );

  return (
    <CheckRow
      label={line.description}
      hint={formatLineDetail(line, timeZone)}
      trailing={<Amount cents={line.amountCents} />}
      value={!excludedIds.includes(sourceId)}
      onChange={setIncluded}
    />
  );
};

export default LineCheckRow;
