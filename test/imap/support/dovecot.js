import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  chmod,
  mkdir,
  mkdtemp,
  readdir,
  rm,
  writeFile,
} from 'node:fs/promises';
import net from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { ImapFlow } from 'imapflow';
import { writeCertificate } from '../../../dev/certificate.js';
import { stopProcess, waitForOutput } from '../../support/childProcess.js';

export const IMAP_PASSWORD = 'imap-test-password';

// Dovecot refuses to handle logins or mail as root, and only root can change user.
function getAccounts() {
  const { uid, username } = userInfo();
  const user = uid === 0 ? 'dovecot' : username;
  const group = String(execFileSync('id', ['-gn', user])).trim();
  return { user, group, loginUser: uid === 0 ? 'dovenull' : user };
}

function buildConfig({ directory, port, certFile, keyFile }) {
  const { user, group, loginUser } = getAccounts();
  return `
base_dir = ${directory}/run
state_dir = ${directory}/state
log_path = /dev/stderr
protocols = imap
listen = 127.0.0.1
ssl = required
ssl_cert = <${certFile}
ssl_key = <${keyFile}
auth_mechanisms = plain xoauth2
auth_failure_delay = 0
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${loginUser}
first_valid_uid = 1
mail_location = maildir:~
mail_fsync = never
passdb {
  driver = static
  args = password=${IMAP_PASSWORD}
}
userdb {
  driver = static
  args = uid=${user} gid=${group} home=${directory}/mail/%u
}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = 0
  }
  inet_listener imaps {
    port = ${port}
  }
}
`;
}

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts Dovecot 2.3 over TLS. Any user name has a mailbox, and IMAP_PASSWORD is also a valid access token. */
export async function startDovecot() {
  const directory = await mkdtemp(path.join(tmpdir(), 'kelpie-dovecot-'));
  const mailDirectory = path.join(directory, 'mail');
  await mkdir(mailDirectory);
  await chmod(directory, 0o755);
  await chmod(mailDirectory, 0o777);

  const tls = await writeCertificate(directory);
  const port = await findFreePort();
  const configFile = path.join(directory, 'dovecot.conf');
  await writeFile(configFile, buildConfig({ directory, port, ...tls }));
  const child = spawn('dovecot', ['-F', '-c', configFile], {
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });
  await waitForOutput(child, 'starting up');

  return {
    ...tls,
    port,

    /** Runs `task(client)` as another mail client of `user`. */
    async withClient(user, task) {
      const client = new ImapFlow({
        host: '127.0.0.1',
        port,
        secure: true,
        tls: { ca: tls.certificate.cert },
        auth: { user, pass: IMAP_PASSWORD },
        logger: false,
      });
      await client.connect();
      try {
        return await task(client);
      } finally {
        await client.logout();
      }
    },

    /** Without its index files, Dovecot renumbers the mail under a new UIDVALIDITY. */
    async removeIndexes(user) {
      const maildir = path.join(mailDirectory, user);
      const fileNames = await readdir(maildir);
      for (const fileName of fileNames.filter(name =>
        /uidlist|index/.test(name),
      )) {
        await rm(path.join(maildir, fileName), { force: true });
      }
    },

    async stop() {
      await stopProcess(child, 'SIGTERM');
      await rm(directory, { recursive: true, force: true });
    },
  };
}
