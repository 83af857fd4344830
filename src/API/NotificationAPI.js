import {
  definePagedRead,
  defineRead,
  defineWrite,
  serverApi,
} from './serverApi';

export const listNotifications = definePagedRead('/notifications');
export const getToggles = defineRead('/notifications/toggles');
export const updateToggles = defineWrite('PATCH', '/notifications/toggles');
export const sendTestNotification = defineWrite('POST', '/notifications/test');

/** An action that shows a write's response before the refetch arrives. */
export function storeToggles(toggles) {
  return serverApi.util.updateQueryData(
    getToggles.name,
    undefined,
    () => toggles,
  );
}

export function fetchUnread(client) {
  return client.request({ url: '/notifications/unread' });
}

/** Marks `ids`, or else every notification, and resolves to the list of those still unread. */
export function postRead(client, ids, idempotencyKey) {
  return client.request({
    method: 'POST',
    url: '/notifications/read',
    data: { ids },
    idempotencyKey,
  });
}
