import { useContext } from 'react';
import { ConfirmContext } from '../Context/ConfirmContext';

/** Returns `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to a boolean. */
export const useConfirm = () => useContext(ConfirmContext).confirm;
