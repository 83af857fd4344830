import { findSignInCode } from '../../dev/mail/signInCode.js';
import { hashPassword } from '../../server/auth/passwords.js';
import { createApiClient } from './apiClient.js';

export const PASSWORD = 'copper pipe monday kettle';
export const NEW_PASSWORD = 'ladder gutter violet spanner';

const passwordHash = await hashPassword(PASSWORD);

/** A signed-in user who can also sign in with `password`. */
export async function createAccount(server, fields) {
  const user = await server.createUser({ passwordHash, ...fields });
  return { ...user, password: PASSWORD };
}

export function postLogin(server, { email, password }) {
  return server.anonymous.request('POST', '/auth/login', { email, password });
}

export function postVerification(server, verification) {
  return server.anonymous.request('POST', '/auth/verify', verification);
}

export function postRefresh(server, { refreshToken }) {
  return server.anonymous.request('POST', '/auth/refresh', { refreshToken });
}

/** Passes the first factor, and resolves to `{ challengeId, code }`. */
export async function requestCode(server, { email, password }) {
  const { challengeId } = await server.anonymous.post('/auth/login', {
    email,
    password,
  });
  await server.runJobs();
  const mail = server.mailer.sentMails.find(({ messageId }) =>
    messageId.includes(challengeId),
  );
  return { challengeId, code: findSignInCode(mail) };
}

export function replaceWithWrongCode({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

/** Passes both factors, and resolves to the tokens and a client that uses them. */
export async function signIn(server, credentials, deviceName) {
  const challenge = await requestCode(server, credentials);
  const session = await server.anonymous.post('/auth/verify', {
    ...challenge,
    deviceName,
  });
  return { ...session, ...createApiClient(server.url, session.accessToken) };
}

/** Sends `count` wrong passwords in turn, and resolves to the responses. */
export async function sendWrongPasswords(server, { email }, count) {
  const responses = [];
  while (responses.length < count) {
    responses.push(await postLogin(server, { email, password: 'wrong' }));
  }
  return responses;
}

/** The status that `client` gets from a route that is open to every signed-in user. */
export async function getAccessStatus(client) {
  return (await client.request('GET', '/business')).status;
}
