import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { HOUR_MS, addDuration } from '@kelpie/rules/dates/duration';
import mapValues from 'lodash/mapValues';
import { operations } from '../../src/API/Outbox/operations';
import { selectDraft } from '../../src/Controller/Reply/drafts';
import { stopTimer } from '../../src/Controller/Time/timer';
import { selectInvoiceDraft } from '../../src/Redux/billingSelectors';
import { selectOutboxItems } from '../../src/Redux/outboxSelectors';
import { selectTickets } from '../../src/Redux/ticketSelectors';
import { selectTimer } from '../../src/Redux/timeSelectors';
// Phones hold exactly this after release 1. Never edit it: a new format gets a new fixture.
import storedWork from './fixtures/storedWorkV1.json';
import { SimulatedPhone } from './support/SimulatedPhone';

const { createAccount, startTestServer } = global.serverSupport;

const EXPECTED_TICKET = {
  subject: 'No hot water',
  status: 'in_progress',
  scheduledStart: '2027-01-08T04:00:00.000Z',
  customer: { name: 'Harbour Dental' },
  notes: [{ body: 'Element has failed' }],
  attachments: [{ fileName: 'report.txt', sizeBytes: 10 }],
  timeEntries: [{ description: 'Replace element', minutes: 60 }],
  parts: [{ description: 'Heating element', unitCents: 68_00 }],
  payments: [{ method: 'cash', amountCents: 60_00 }],
};

describe('work stored by release 1', () => {
  let server, account, phone, openedState, ticketId, sentTicket;

  beforeAll(async () => {
    server = await startTestServer();
    const { id, email } = storedWork.records['device/user'];
    account = await createAccount(server, { id, email });
    phone = new SimulatedPhone(server, account);

    const { storage, files, keychain } = phone.services;
    await keychain.setRefreshToken(account.refreshToken);
    await storage.setMany(
      mapValues(storedWork.records, record => JSON.stringify(record)),
    );
    for (const [relativeName, content] of Object.entries(storedWork.files)) {
      await files.importFile(content, relativeName);
    }

    await phone.restartApp();
    openedState = phone.state;
    ticketId = selectTickets(openedState)[0].id;
    await phone.sync();
    sentTicket = await account.get(`/tickets/${ticketId}`);
  });

  afterAll(() => server.close());

  test('is shown on its ticket before any sync', () => {
    expect(selectTickets(openedState)).toMatchObject([EXPECTED_TICKET]);
  });

  test('can be listed on the sync screen', () => {
    for (const item of selectOutboxItems(openedState)) {
      const { detail } = operations[item.type].describeItem(
        item,
        'Australia/Sydney',
      );
      expect(detail).not.toMatch(/^$|undefined|NaN|Invalid/);
    }
  });

  test('keeps its drafts', () => {
    expect(selectDraft(openedState, ticketId).bodyHtml).toContain('back on');
    expect(selectInvoiceDraft(openedState, ticketId).lines).toMatchObject([
      { description: 'Call-out fee', unitCents: 90_00 },
    ]);
  });

  test('is all accepted by the server', () => {
    expect(phone.state.outbox).toEqual({});
    expect(sentTicket).toMatchObject(EXPECTED_TICKET);
  });

  test('has a running timer that can be saved', async () => {
    const end = addDuration(selectTimer(phone.state).start, HOUR_MS);
    await phone.dispatch(stopTimer({ end }));
    await phone.sync();

    const { timeEntries } = await account.get(`/tickets/${ticketId}`);
    expect(timeEntries.at(-1)).toMatchObject({
      description: 'Test thermostat',
      minutes: 60,
    });
  });
});
