import { parseArgs } from 'node:util';
import { TEMPORARY_PASSWORD_HOURS } from '@kelpie/rules/users/authSchemas';
import { userDetailsSchema } from '@kelpie/rules/users/userSchemas';
import { connectDatabase } from './database/connectDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { errors } from './errors.js';
import { createLogger } from './logger.js';
import { mailSettingFields } from './mail/mailSettings.js';
import { runCommand } from './runCommand.js';
import { readDatabaseUrl } from './settings.js';
import { systemClock } from './systemClock.js';
import { ensureAdmin } from './users/ensureAdmin.js';

const USAGE = 'Usage: npm run admin -- --email EMAIL --name "FULL NAME"';
const OPTIONS = { email: { type: 'string' }, name: { type: 'string' } };
const optionsSchema = userDetailsSchema.pick({ email: true, name: true });

function readOptions() {
  try {
    return optionsSchema.parse(parseArgs({ options: OPTIONS }).values);
  } catch (error) {
    const problems = error.issues?.map(
      ({ path, message }) => `--${path}: ${message}`,
    );
    throw errors.invalidInput(
      [...(problems ?? [error.message]), USAGE].join('\n'),
    );
  }
}

await runCommand(async () => {
  const options = readOptions();
  const databaseUrl = readDatabaseUrl(process.env);
  // MAIL_FROM is optional here. When it is set, the mailbox's address is refused.
  const { data: mailFrom } = mailSettingFields.MAIL_FROM.safeParse(
    process.env.MAIL_FROM,
  );
  const logger = createLogger('warn');

  await migrateDatabase(databaseUrl, logger);
  const pool = connectDatabase(databaseUrl, logger);
  const { temporaryPassword, wasCreated } = await pool
    .transaction()
    .execute(db =>
      ensureAdmin(
        { db, now: systemClock.now(), settings: { mailFrom } },
        options,
      ),
    );
  await pool.destroy();

  console.log(
    `${wasCreated ? 'Created' : 'Restored'} the admin ${options.email}.`,
  );
  console.log(
    `Sign in within ${TEMPORARY_PASSWORD_HOURS} hours with this temporary password:`,
  );
  console.log(temporaryPassword);
});
