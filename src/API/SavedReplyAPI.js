import { defineWrite } from './serverApi';

export const createSavedReplyEndpoint = defineWrite('POST', '/saved-replies');
export const updateSavedReplyEndpoint = defineWrite(
  'PUT',
  '/saved-replies/:savedReplyId',
);
export const deleteSavedReplyEndpoint = defineWrite(
  'DELETE',
  '/saved-replies/:savedReplyId',
);
