import { chooseCsvFile } from '../support/importSteps.js';
import { longPressTicket } from '../support/ticketScreens.js';
import {
  chooseTab,
  defineRootScreen,
  defineScreen,
  defineSheet,
  defineState,
  typeText,
} from './walkTour.js';

const CSV_LINES = [
  'Name,Phone',
  'Glebe Florist,0491 570 159',
  'Rozelle Books,4.92E+08',
];

const searchFor = text => page => page.getByRole('searchbox').fill(text);

const INVOICE_STOPS = [
  defineSheet('INV-', ['Invoice actions']),
  defineSheet('Adjust INV-', ['Invoice actions', /^Adjust the price/]),
  defineSheet('Void INV-', ['Invoice actions', 'Void']),
  defineSheet('How did the customer pay?', ['Record payment']),
  defineSheet('Bank transfer', ['Record payment', 'Bank transfer']),
  defineScreen(
    'PaymentDetail',
    [/^Bank transfer/],
    [
      defineSheet('Adjust the invoice first', ['Refund']),
      defineSheet('Reverse this payment?', ['Recorded by mistake']),
    ],
  ),
];

const REFUND_STOPS = [
  defineState('Overpaid', [
    'Record payment',
    'EFTPOS',
    typeText('Amount', '700'),
    'Save payment',
  ]),
  defineScreen(
    'PaymentDetail',
    [/^EFTPOS/],
    [defineSheet('Refund', ['Refund'])],
  ),
];

const TICKET_STOPS = [
  defineScreen('DuplicateTicket', ['More actions', 'Close as duplicate']),
  defineScreen(
    'Payment',
    ['Payment', chooseTab('Invoice')],
    [defineScreen('Invoice', [/^INV-/], [...INVOICE_STOPS, ...REFUND_STOPS])],
  ),
  defineScreen(
    'Customer',
    [/^Northside Strata/],
    [
      defineSheet('Northside Strata', ['More actions']),
      defineScreen('MergeCustomer', ['More actions', 'Merge with a duplicate']),
    ],
  ),
];

const MONEY_STOPS = [
  defineScreen('UnpaidInvoices', [/ owed/]),
  defineScreen('UninvoicedWork', [/^Not invoiced/]),
  defineScreen(
    'CashEntries',
    [/^Sam Taylor/],
    [defineSheet('Cash handed in', [/^Handed in by/])],
  ),
  defineScreen(
    'Export',
    ['Export for the accountant'],
    [defineSheet('Period', [/^Period,/])],
  ),
];

const USER_STOPS = [
  defineScreen('NewUser', ['Add user'], [defineSheet('Role', [/^Role,/])]),
  defineScreen(
    'User',
    [/^Priya Nair/],
    [
      defineScreen('EditUser', ['Name, email and role']),
      defineSheet('Reassign', [/^Reassign/]),
      defineState('Sign-in details', ['Reset password', 'Reset']),
      defineState('Temporary password', ['Done']),
    ],
  ),
];

const PROFILE_STOPS = [
  defineScreen('Users', ['Users'], USER_STOPS),
  defineScreen(
    'Business',
    ['Business settings'],
    [defineSheet('Time zone', [/^Time zone,/])],
  ),
  defineScreen('AuditLog', ['Activity log']),
  defineScreen(
    'Mailbox',
    ['Mailbox'],
    [
      defineScreen(
        'SetAsideMail',
        [/^Set-aside mail/],
        [defineSheet('offers@', [/^offers@/])],
      ),
      defineScreen(
        'BlockedSenders',
        ['Blocked senders'],
        [defineSheet('Block a sender', ['Block a sender'])],
      ),
    ],
  ),
  defineScreen(
    'SavedReplies',
    ['Saved replies'],
    [defineScreen('SavedReply', ['Ask for photos'])],
  ),
  defineScreen(
    'PriceList',
    ['Price list'],
    [defineSheet('New item', ['Add an item'])],
  ),
  defineScreen(
    'Import',
    ['Import'],
    [
      defineState('Import 1 customer', [
        page => chooseCsvFile(page, CSV_LINES),
      ]),
      defineState('Import finished', ['Import 1 customer']),
    ],
  ),
];

export const ADMIN_STOPS = [
  defineRootScreen(
    'Tickets',
    [chooseTab('All')],
    [
      defineScreen(
        'TicketDetail',
        [searchFor('Car park'), /Car park lights/],
        TICKET_STOPS,
      ),
      defineState('1 selected', [
        chooseTab('Unassigned'),
        page => longPressTicket(page, { subject: 'Bathroom light flickers' }),
      ]),
      defineSheet('Delete', ['Delete 1']),
      defineState('1 ticket deleted', ['Delete 1', 'Delete']),
    ],
  ),
  defineRootScreen(
    'Schedule',
    [chooseTab('Schedule')],
    [defineSheet('Whose schedule?', ['Choose a person'])],
  ),
  defineRootScreen(
    'Timesheet',
    [chooseTab('Timesheet'), 'Previous week'],
    [
      defineScreen(
        'Payroll',
        ['Team week and payroll'],
        [defineScreen('PayrollTimesheet', [/^Sam Taylor/])],
      ),
    ],
  ),
  defineRootScreen('Money', [chooseTab('Money')], MONEY_STOPS),
  defineRootScreen('Profile', [chooseTab('Profile')], PROFILE_STOPS),
];
