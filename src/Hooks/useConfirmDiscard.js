import { useConfirm } from './useConfirm';

/** Returns a function that asks whether to discard unsaved input, and resolves to a boolean. */
export const useConfirmDiscard = () => {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
};
