const LOGOUT_TIMEOUT_MS = 3000;

export function fetchHealth(client) {
  return client.request({ url: '/health' });
}

export function fetchUser(client, userId) {
  return client.request({ url: `/users/${userId}` });
}

export function postLogin(client, credentials) {
  return client.request({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
  });
}

export function postVerification(client, verification) {
  return client.request({
    method: 'POST',
    url: '/auth/verify',
    data: verification,
  });
}

export function postPasswordChange(client, passwords) {
  return client.request({
    method: 'POST',
    url: '/auth/password',
    data: passwords,
  });
}

export function postLogout(client) {
  return client.request({
    method: 'POST',
    url: '/auth/logout',
    data: {},
    timeout: LOGOUT_TIMEOUT_MS,
  });
}
