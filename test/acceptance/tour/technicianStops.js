import { addLine } from '../support/paymentSteps.js';
import { addNote } from '../support/ticketScreens.js';
import {
  chooseTab,
  defineRootScreen,
  defineScreen,
  defineSheet,
  defineState,
  typeText,
} from './walkTour.js';

const TICKET_STOPS = [
  defineSheet('#10', ['More actions']),
  defineSheet(
    'Change the visit',
    [/^Visit,/],
    [defineSheet('Cancel this visit?', ['Cancel visit'])],
  ),
  defineScreen('EditTicket', ['More actions', 'Edit ticket']),
  defineScreen(
    'Customer',
    [/^Harbour Dental/],
    [defineScreen('EditCustomer', ['Edit customer'])],
  ),
  defineScreen(
    'Reply',
    ['Reply'],
    [
      defineSheet('Recipients', [/^To/]),
      defineSheet('Add a link', ['Link']),
      defineSheet('Attach files', ['Attach files']),
      defineSheet('Saved replies', ['Saved replies']),
    ],
  ),
  defineScreen(
    'Note',
    ['Note'],
    [
      defineSheet('Discard changes?', [
        typeText('Note', 'Gate code 1234'),
        'Close',
      ]),
      defineState('Write a note first', [typeText('Note', ''), 'Save note']),
    ],
  ),
  defineSheet('Attach to', ['Attach']),
  defineScreen(
    'Camera',
    ['Attach', 'Take photo'],
    [
      defineState('Check photo', ['Shutter']),
      defineState('Take photo', ['Retake']),
    ],
  ),
  defineScreen('TimeLog', ['Log time'], [defineSheet('Start', [/^Start,/])]),
  defineState('Element has failed', ['Jump to latest']),
  defineScreen('PhotoViewer', [/hot-water-tank/]),
  defineState('Tap to adjust', ['Start timer']),
  defineScreen('Timer', [/Tap to adjust/]),
];

const PAYMENT_STOPS = [
  defineSheet('New line item', ['Add line item']),
  defineState('Take payment', ['Email invoice']),
  defineState('They pay on their own phone', [chooseTab('Card')]),
  defineState('Waiting for the payment', ['Show QR code']),
  defineState('Card payment failed', ['Cancel card payment', 'Cancel payment']),
  defineState('Change due', [
    chooseTab('Cash'),
    typeText('Cash received', '100'),
  ]),
  defineState('cash recorded', [/^Record .* cash$/]),
];

const QUOTE_STOPS = [
  defineScreen(
    'Parts',
    ['More actions', 'Add a part'],
    [defineSheet('Add a part', ['Add an unlisted part'])],
  ),
  defineScreen(
    'NewQuote',
    ['More actions', 'Write a quote'],
    [defineState('Email quote', [page => addLine(page, '68')])],
  ),
  defineScreen(
    'Quote',
    ['More actions', 'Write a quote', 'Email quote'],
    [
      defineSheet('QUO-', ['Quote actions']),
      defineSheet('What did the customer say?', ['Record the answer']),
      defineState('Email invoice for', ['Record the answer', 'Save answer']),
    ],
  ),
];

const PROFILE_STOPS = [
  defineScreen('Signature', ['Email signature']),
  defineScreen('Devices', ['Signed-in devices']),
  defineScreen('ChangePassword', ['Change password']),
  defineScreen('NotificationSettings', ['Notification settings']),
  defineSheet('Your timer is still running', ['Sign out']),
];

const OFFLINE_STOPS = [
  defineState('1 change saved on this phone', [
    page => page.context().setOffline(true),
    page => addNote(page, 'Hot water is back on.'),
  ]),
  defineScreen('Sync', [/^Offline/]),
];

export const TECHNICIAN_STOPS = [
  defineRootScreen(
    'Tickets',
    [],
    [
      defineSheet('Filter by status', ['Filter by status']),
      defineScreen('Notifications', ['Notifications']),
      defineScreen(
        'NewTicket',
        ['New ticket'],
        [defineState('Enter a phone number', ['Create ticket'])],
      ),
      defineScreen(
        'TicketDetail',
        [/Cool room door seal/],
        [defineScreen('Payment', ['Payment'], PAYMENT_STOPS)],
      ),
      defineScreen('TicketDetail', [/Dishwasher trips/], QUOTE_STOPS),
      defineScreen(
        'TicketDetail',
        [/No hot water in the surgery/],
        TICKET_STOPS,
      ),
    ],
  ),
  defineRootScreen(
    'Schedule',
    [chooseTab('Schedule')],
    [
      defineSheet('Choose a date', ['Choose a date']),
      defineState('Today', [chooseTab('Week')]),
    ],
  ),
  defineRootScreen(
    'Timesheet',
    [chooseTab('Timesheet'), 'Previous week'],
    [
      defineScreen(
        'TimesheetDay',
        [/^Monday/],
        [defineScreen('TimeEntry', [/Restock the van/])],
      ),
    ],
  ),
  defineRootScreen('Profile', [chooseTab('Profile')], PROFILE_STOPS),
  defineScreen(
    'TicketDetail',
    [chooseTab('Tickets'), /No hot water in the surgery/],
    OFFLINE_STOPS,
  ),
];
