import { hash, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32) {
  return randomBytes(byteCount).toString('base64url');
}

export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

export function getBearerToken(request) {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}
