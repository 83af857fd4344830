import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../Controller/Session/signIn';
import { selectOutboxItems } from '../Redux/outboxSelectors';
import { formatCount } from '../Utils/formatCount';
import { useConfirm } from './useConfirm';

const buildQuestion = unsentCount =>
  unsentCount > 0
    ? {
        title: `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`,
        message:
          'Unsent work stays on this phone, for you alone. Nobody else sees it until you sign in here again.',
        confirmLabel: 'Sign out anyway',
      }
    : {
        title: 'Sign out?',
        message:
          'Tickets are removed from this phone and notifications stop. You need a connection to sign in again.',
        confirmLabel: 'Sign out',
      };

/** Returns a function that asks first, with a warning about unsent work, and then signs out. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsentCount = useSelector(state => selectOutboxItems(state).length);

  return async () => {
    if (await confirm({ ...buildQuestion(unsentCount), isDestructive: true })) {
      await dispatch(signOut());
    }
  };
};
