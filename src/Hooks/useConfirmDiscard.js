import { useConfirm } from './useConfirm';

/**
 * Returns a function that asks whether to discard unsaved input, and resolves to a boolean.
 * `wording` replaces any of the question's texts.
 */
export const useConfirmDiscard = wording => {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
      ...wording,
    });
};
