import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import selfsigned from 'selfsigned';

const ALT_NAME_TYPES = { dns: 2, ip: 7 };

/** Resolves to `{ cert, key }` as PEM: a self-signed certificate for loopback. */
export async function generateCertificate() {
  const pems = await selfsigned.generate(
    [{ name: 'commonName', value: 'localhost' }],
    {
      keyType: 'ec',
      algorithm: 'sha256',
      extensions: [
        {
          name: 'subjectAltName',
          altNames: [
            { type: ALT_NAME_TYPES.dns, value: 'localhost' },
            { type: ALT_NAME_TYPES.ip, ip: '127.0.0.1' },
          ],
        },
      ],
    },
  );
  return { cert: pems.cert, key: pems.private };
}

/** Generates a certificate and writes its two PEM files to `directory`. */
export async function writeCertificate(directory) {
  const certificate = await generateCertificate();
  const certFile = path.join(directory, 'tls-cert.pem');
  const keyFile = path.join(directory, 'tls-key.pem');
  await writeFile(certFile, certificate.cert);
  await writeFile(keyFile, certificate.key, { mode: 0o600 });
  return { certificate, certFile, keyFile };
}
