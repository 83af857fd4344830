import { hash, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32) {
  return randomBytes(byteCount).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** A browser's WebSocket can't set a header, so it offers the subprotocol `bearer.<token>`. */
export function getBearerToken({ headers }) {
  const match =
    /^Bearer (\S+)$/i.exec(headers.authorization ?? '') ??
    /^bearer\.(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '');
  return match?.[1];
}
