import {
  PRIORITIES,
  PRIORITY_LABELS,
} from '@kelpie/rules/tickets/ticketPriority';
import { createSelector } from '@reduxjs/toolkit';
import { selectColleagues, selectCurrentUser } from '../../Redux/selectors';

export const PRIORITY_OPTIONS = PRIORITIES.map(value => ({
  value,
  label: PRIORITY_LABELS[value],
}));

export const selectAssigneeOptions = createSelector(
  [selectCurrentUser, selectColleagues],
  (user, colleagues) => [
    { value: null, label: 'Unassigned' },
    { value: user?.id, label: 'You' },
    ...colleagues
      .filter(({ id, active }) => active && id !== user?.id)
      .map(({ id, name }) => ({ value: id, label: name })),
  ],
);
