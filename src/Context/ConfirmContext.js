import { createContext } from 'react';

/** Provided by ConfirmProvider. */
export const ConfirmContext = createContext(null);
