import { useDispatch, useSelector } from 'react-redux';
import { signOut } from '../../Controller/Session/signIn';
import { selectOutboxItems } from '../../Redux/outboxSelectors';
import { selectTimer } from '../../Redux/timeSelectors';
import { formatCount } from '@kelpie/rules/formatCount';
import { useConfirm } from '../../Hooks/useConfirm';

const DEFAULT_QUESTION = {
  title: 'Sign out?',
  message:
    'Tickets are removed from this phone and notifications stop. You need a connection to sign in again.',
  confirmLabel: 'Sign out',
};

function buildQuestion(unsentCount, timer) {
  const warnings = [
    unsentCount > 0 && {
      title: `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`,
      message:
        'Unsent work stays on this phone, for you alone. Nobody else sees it until you sign in here again.',
    },
    timer && {
      title: 'Your timer is still running',
      message:
        'Stop the timer first to save its time. Otherwise it keeps counting until you sign in here again.',
    },
  ].filter(Boolean);

  return warnings.length === 0
    ? DEFAULT_QUESTION
    : {
        title: warnings[0].title,
        message: warnings.map(({ message }) => message).join('\n\n'),
        confirmLabel: 'Sign out anyway',
      };
}

/** Returns a function that asks first, with a warning about unsent work or a running timer, and then signs out. */
export const useSignOut = () => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsentCount = useSelector(state => selectOutboxItems(state).length);
  const timer = useSelector(selectTimer);

  return async () => {
    const question = buildQuestion(unsentCount, timer);
    if (await confirm({ ...question, isDestructive: true })) {
      await dispatch(signOut());
    }
  };
};
