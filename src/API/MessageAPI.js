import { defineWrite } from './serverApi';

export const sendReply = defineWrite('POST', '/tickets/:ticketId/messages');

export const retryMessage = defineWrite(
  'POST',
  '/tickets/:ticketId/messages/:messageId/retry',
);

export function fetchDraft(client, ticketId) {
  return client.request({ url: `/tickets/${ticketId}/draft` });
}

export function putDraft(client, ticketId, bodyHtml) {
  return client.request({
    method: 'PUT',
    url: `/tickets/${ticketId}/draft`,
    data: { bodyHtml },
  });
}
