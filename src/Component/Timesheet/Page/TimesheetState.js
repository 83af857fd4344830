import { useSelector } from 'react-redux';
import Banner from '../../../Control/Banner';
import QueryState from '../../../Control/QueryState';
import { selectCurrentUser } from '../../../Redux/selectors';

/** Renders `children` for a useTimesheet result. A user's own week never waits for the server. */
const TimesheetState = ({ timesheet, userId, children }) => {
  const user = useSelector(selectCurrentUser);

  if (userId !== user.id) {
    return (
      <QueryState query={timesheet} errorTitle="Couldn’t load this timesheet">
        {() => children}
      </QueryState>
    );
  }

  return (
    <>
      {!timesheet.data && timesheet.error && (
        <Banner
          isInline
          tone="neutral"
          message="Only the time on this phone is shown."
          action={{ title: 'Try again', onPress: timesheet.refetch }}
        />
      )}
      {children}
    </>
  );
};

export default TimesheetState;
