import { useSelector } from 'react-redux';
import ListRow from '../../../Control/ListRow';
import { selectTimeZone } from '../../../Redux/selectors';
import { formatLineDetail } from '../../../Utils/formatLineDetail';
import Amount from '../Control/Amount';

/** A priced line. */
const LineRow = ({ line, onPress }) => {
  const timeZone = useSelector(selectTimeZone);

  return (
    <ListRow
      title={line.description}
      subtitle={formatLineDetail(line, timeZone)}
      trailing={<Amount cents={line.amountCents} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
};

export default LineRow;
