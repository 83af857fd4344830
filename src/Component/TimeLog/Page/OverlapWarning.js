import { toLocalDate } from '@kelpie/rules/dates/businessTime';
import { findOverlap } from '@kelpie/rules/time/timesheet';
import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import { useTimesheet } from '../../../Hooks/useTimesheet';
import { selectTimeZone } from '../../../Redux/selectors';
import {
  formatEntryTicket,
  formatPeriod,
} from '../../../Utils/formatTimeEntry';

/** Warns that `entry` overlaps other time of its user. It can still be saved. */
const OverlapWarning = ({ entry }) => {
  const timeZone = useSelector(selectTimeZone);
  // An entry across midnight on Sunday is in two weeks.
  const startWeek = useTimesheet(
    entry.userId,
    toLocalDate(entry.start, timeZone),
  );
  const endWeek = useTimesheet(entry.userId, toLocalDate(entry.end, timeZone));
  const otherEntry = findOverlap(entry, [
    ...startWeek.entries,
    ...endWeek.entries,
  ]);

  return otherEntry ? (
    <Banner
      isInline
      tone="warning"
      icon="alert-outline"
      title="This overlaps other time"
      message={`${formatPeriod(otherEntry, timeZone)}\n${formatEntryTicket(otherEntry)}`}
    />
  ) : null;
};

export default OverlapWarning;
