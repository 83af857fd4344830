import { defineRead, defineWrite } from './serverApi';

export const listUsers = defineRead('/users');
export const createUser = defineWrite('POST', '/users');
export const editUser = defineWrite('PATCH', '/users/:userId');
export const resetPassword = defineWrite(
  'POST',
  '/users/:userId/reset-password',
);
export const unlockUser = defineWrite('POST', '/users/:userId/unlock');
export const reassignTickets = defineWrite(
  'POST',
  '/users/:userId/reassign-tickets',
);
export const listSessions = defineRead('/users/:userId/sessions');
export const endSession = defineWrite(
  'DELETE',
  '/users/:userId/sessions/:sessionId',
);
