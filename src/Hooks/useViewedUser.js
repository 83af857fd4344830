import { isAdmin } from '@kelpie/rules/permissions';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectCurrentUser, selectUserName } from '../Redux/selectors';

/**
 * Whose schedule or timesheet is shown. An admin gets a Header `action` that
 * opens a ColleagueSheet with `sheetProps`.
 */
export const useViewedUser = initialUserId => {
  const user = useSelector(selectCurrentUser);
  const [chosenId, setChosenId] = useState(initialUserId ?? user.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const id = isAdmin(user) ? chosenId : user.id;
  const isSelf = id === user.id;
  const name = useSelector(state => selectUserName(state, id));

  return {
    id,
    isSelf,
    colleagueName: isSelf ? undefined : name,
    action: isAdmin(user) && {
      icon: 'account-switch-outline',
      label: 'Choose a person',
      onPress: () => setIsChoosing(true),
    },
    sheetProps: {
      isVisible: isChoosing,
      value: id,
      onSelect: setChosenId,
      onClose: () => setIsChoosing(false),
    },
  };
};
