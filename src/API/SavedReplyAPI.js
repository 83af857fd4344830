import { defineWrite } from './serverApi';

export const createSavedReply = defineWrite('POST', '/saved-replies');
export const updateSavedReply = defineWrite(
  'PUT',
  '/saved-replies/:savedReplyId',
);
export const deleteSavedReply = defineWrite(
  'DELETE',
  '/saved-replies/:savedReplyId',
);
