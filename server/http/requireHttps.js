import proxyAddr from '@fastify/proxy-addr';
import { RuleError } from '@kelpie/rules/RuleError';

/**
 * An onRequest hook that accepts cleartext only from the addresses in
 * `trustedProxies`, and only for a request that did not reach them as cleartext.
 */
export function createHttpsHook(trustedProxies = []) {
  const isTrustedProxy = proxyAddr.compile(trustedProxies);

  return async ({ socket, headers }) => {
    const isSecure =
      socket.encrypted ||
      (isTrustedProxy(socket.remoteAddress) &&
        headers['x-forwarded-proto'] !== 'http');
    if (!isSecure) {
      throw new RuleError(
        'https_required',
        'Use this server’s https:// address',
        403,
      );
    }
  };
}
