import { useSelector } from 'react-redux';
import { reassignTickets } from '../../../API/UserAPI';
import OptionSheet from '../../../Control/OptionSheet';
import { useServerWrite } from '../../../Hooks/useServerWrite';
import { selectColleagues } from '../../../Redux/selectors';
import { formatCount } from '@kelpie/rules/formatCount';
import { showSuccessToast } from '../../../Utils/toast';

const UNASSIGNED_OPTION = {
  value: null,
  label: 'Unassigned',
  subtitle: 'Anyone can take them',
  icon: 'inbox-outline',
};

const ReassignSheet = ({ user, ...sheetProps }) => {
  const colleagues = useSelector(selectColleagues);
  const writeReassignment = useServerWrite(reassignTickets);
  const colleagueOptions = colleagues
    .filter(({ id, active }) => active && id !== user.id)
    .map(({ id, name }) => ({
      value: id,
      label: name,
      icon: 'account-outline',
    }));

  const handleSelect = async assigneeId => {
    const result = await writeReassignment({ userId: user.id, assigneeId });
    if (result) {
      showSuccessToast(
        `${formatCount(result.ticketCount, 'ticket')} reassigned`,
      );
    }
  };

  return (
    <OptionSheet
      title={`Reassign ${formatCount(user.unclosedTicketCount, 'ticket')}`}
      subtitle={`Who takes over from ${user.name}?`}
      options={[UNASSIGNED_OPTION, ...colleagueOptions]}
      onSelect={handleSelect}
      {...sheetProps}
    />
  );
};

export default ReassignSheet;
