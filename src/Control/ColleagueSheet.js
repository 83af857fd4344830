import { useSelector } from 'react-redux';
import { selectColleagues, selectCurrentUser } from '../Redux/selectors';
import OptionSheet from './OptionSheet';

function describeColleague({ active, isContractor }) {
  if (!active) {
    return 'Disabled';
  }
  return isContractor ? 'Contractor' : undefined;
}

/** An OptionSheet of every user's id: the current user first, and disabled users last. */
const ColleagueSheet = sheetProps => {
  const user = useSelector(selectCurrentUser);
  const colleagues = useSelector(selectColleagues);

  const colleagueOptions = colleagues
    .filter(({ id }) => id !== user.id)
    .sort((left, right) => right.active - left.active)
    .map(colleague => ({
      value: colleague.id,
      label: colleague.name,
      subtitle: describeColleague(colleague),
    }));

  return (
    <OptionSheet
      options={[{ value: user.id, label: 'You' }, ...colleagueOptions]}
      {...sheetProps}
    />
  );
};

export default ColleagueSheet;
