import { createLogger } from '../server/logger.js';
import { runCommand } from '../server/runCommand.js';
import { createTestClock } from '../test/support/testClock.js';
import { DATA_DIRECTORY, openDevData } from './devData.js';
import { createPanelRoutes } from './panel/panelRoutes.js';
import { openMailbox } from './panel/mailbox.js';
import { getAvailablePort } from './port.js';
import { SAMPLE_MAIL_FROM } from './sampleData/business.js';
import { seedSampleData } from './sampleData/seedSampleData.js';
import { startStack } from './startStack.js';
import { listTestLogins } from './testLogins.js';

function printSummary(url) {
  const loginLines = listTestLogins().map(
    ({ roleLabel, email, password }) =>
      `  ${roleLabel.padEnd(12)}${email.padEnd(28)}${password}`,
  );
  console.log(`
Kelpie is running at ${url}
The app alone is at  ${url}/app

Test logins (the sign-in code arrives in the page's mailbox):
${loginLines.join('\n')}

Press Ctrl-C to stop. Delete dev/.data to reset the sample data.`);
}

function closeOnSignal(stack) {
  // npm forwards the terminal's signal, so one Ctrl-C can arrive twice.
  let pendingClose;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      pendingClose ??= stack.close();
    });
  }
}

await runCommand(async () => {
  const port = await getAvailablePort(process.env);
  const devData = await openDevData();
  const mailbox = await openMailbox(devData.mailboxDirectory);

  console.log('Starting Kelpie. The first start takes about a minute.');
  const stack = await startStack({
    variables: { ...devData.variables, MAIL_FROM: SAMPLE_MAIL_FROM },
    directory: DATA_DIRECTORY,
    logger: createLogger(process.env.LOG_LEVEL ?? 'warn'),
    clock: createTestClock(),
    web: { port, registerRoutes: createPanelRoutes(mailbox, () => stack) },
  });

  const pendingWarmUp = stack.warmUpBundle();
  if (!devData.isSeeded) {
    console.log('Adding a month of sample work…');
    await seedSampleData(stack);
    await devData.markSeeded();
  }
  stack.smtp.onMail(mailbox.addMail);
  await pendingWarmUp;

  closeOnSignal(stack);
  printSummary(stack.url);
});
