import { createAction } from '@reduxjs/toolkit';

/** The payload has the user's stored records, by the name of the slice that holds them. */
export const sessionOpened = createAction('session/opened');

/** Resets every slice that holds a user's data. The payload is `{ wasExpired }`. */
export const sessionClosed = createAction('session/closed');
