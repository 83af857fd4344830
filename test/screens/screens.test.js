import { afterEach, beforeEach, describe, expect, test } from '@jest/globals';
import { TICKET_LINK_PREFIX } from '@kelpie/rules/notifications/notifications';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { signOut } from '../../src/Controller/Session/signIn';
import { buildPickedFile } from '../support/memoryServices';
import {
  finishAnimations,
  pressHardwareBack,
  pressText,
  pullToRefresh,
  renderApp,
  returnToForeground,
  runAndSettle,
  typeText,
} from './support/screenSteps';
import { NOW, startSignedInPhone } from './support/signedInPhone';
import { PASSWORD } from './support/TestPhone';

// One file holds every test that renders, because each file loads the whole app again.

let db, user, ticket, phone;

const expectText = text => expect(screen.getByText(text)).toBeOnTheScreen();
const expectNoText = text =>
  expect(screen.queryByText(text)).not.toBeOnTheScreen();

beforeEach(async () => {
  ({ db, user, ticket, phone } = await startSignedInPhone({
    role: 'admin',
    signatureHtml: '<div>Kind regards</div>',
  }));
  await renderApp(phone);
});

afterEach(async () => {
  phone.app.stop();
  // A sheet that is left closing would stop the next test's sheets from opening.
  await finishAnimations();
});

test('signs in with a password and a code', async () => {
  await runAndSettle(() => phone.dispatch(signOut()));
  await typeText('Password', PASSWORD);
  await pressText('Continue');
  await typeText('Code', '000000');
  await pressText('Sign in');
  expectText('Code incorrect');

  await typeText('Code', db.challenges.at(-1).code);
  await pressText('Sign in');
  expectText('No hot water');
});

test('opens a link that arrived while signed out after sign-in', async () => {
  await runAndSettle(() => phone.dispatch(signOut()));
  const event = { url: TICKET_LINK_PREFIX + ticket.id };
  await runAndSettle(() =>
    Linking.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(event),
    ),
  );

  await runAndSettle(() => phone.signIn(user));

  expectText('The taps run cold.');
});

test.each([
  ['the ticket', ['No hot water'], 'The taps run cold.'],
  ['the reply composer', ['No hot water', 'Reply'], 'Kind regards'],
  ['the note composer', ['No hot water', 'Note'], /customer cannot see/],
  ['the attach sheet', ['No hot water', 'Attach'], 'Take photo'],
  ['the time log', ['No hot water', 'Log time'], 'Save time'],
  ['the invoice tab', ['No hot water', 'Payment'], 'Add line item'],
  ['the cash tab', ['No hot water', 'Payment', 'Cash'], 'Cash received'],
  [
    'the card tab',
    ['No hot water', 'Payment', 'Card'],
    'Card payments aren’t set up',
  ],
  ['the customer', ['No hot water', 'Harbour Dental'], '1 ticket'],
  ['the schedule', ['Schedule'], 'Nothing scheduled'],
  ['the timesheet', ['Timesheet'], 'Non-billable'],
  ['the profile', ['Profile'], 'Sign out'],
  ['the users', ['Profile', 'Users'], /Test User/],
  ['the sync screen', ['Profile', 'Sync'], 'All your work has been sent'],
])('renders %s', async (_name, pressedTexts, expectedText) => {
  for (const text of pressedTexts) {
    await pressText(text);
  }
  expectText(expectedText);
  // A route that the fake server lacks would look like a network failure.
  expectNoText('Offline');
});

describe('pull to refresh', () => {
  test('updates the ticket list', async () => {
    db.updateTicket(ticket, { subject: 'Leaking tap' });
    await pullToRefresh();
    expectText('Leaking tap');
  });

  test('keeps the ticket list when the server can’t be reached', async () => {
    phone.httpAdapter.mockRejectedValue(new Error('Network Error'));
    await pullToRefresh();
    expectText('Offline');
    expectText('No hot water');
  });

  test('updates the timeline', async () => {
    await pressText('No hot water');
    db.insertRecord(ticket, 'notes', {
      body: 'Gate code 4',
      authorId: user.id,
    });
    await pullToRefresh();
    expectText('Gate code 4');
  });

  test('updates the schedule', async () => {
    await pressText('Schedule');
    db.updateTicket(ticket, { scheduledStart: NOW });
    await pullToRefresh();
    expectText('No hot water');
  });
});

test('syncs on returning to the foreground', async () => {
  db.updateTicket(ticket, { subject: 'Leaking tap' });
  await returnToForeground();
  expectText('Leaking tap');
});

test('steps the schedule’s day view to the next week', async () => {
  await pressText('Schedule');
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Next week')));
  expect(screen.getByLabelText(/^Tuesday 12 January/)).toBeChecked();
});

test('shows progress until picked photos are compressed', async () => {
  phone.services.photoLibrary.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressText('No hot water');
  await pressText('Attach');
  await pressText('Photo library');
  expectText('Adding');
});

test('closes no other screen when a save ends after its form was left', async () => {
  await pressText('No hot water');
  await pressText('Note');
  await typeText('Note', 'Element has failed');
  const releaseStorage = await phone.dispatch(
    (_dispatch, _getState, { session }) => session.storageLock.acquire(),
  );
  await pressText('Save note');
  await runAndSettle(() => fireEvent.press(screen.getByLabelText('Close')));
  await pressText('Discard');

  await runAndSettle(releaseStorage);
  expectText('The taps run cold.');
});

describe('with the camera permission denied', () => {
  beforeEach(async () => {
    phone.services.camera.requestPermission.mockResolvedValue('refused');
    await pressText('No hot water');
    await pressText('Attach');
    await pressText('Take photo');
  });

  test('attaches from the file picker', async () => {
    phone.services.documentPicker.pickFiles.mockResolvedValue([
      buildPickedFile('report.txt'),
    ]);
    expectText('Camera access is off');
    await pressText('Choose file');
    expect(ticket.attachments).toMatchObject([{ fileName: 'report.txt' }]);
  });

  test('opens the camera once the settings allow it', async () => {
    await pressText('Open settings');
    expect(phone.services.camera.openSettings).toHaveBeenCalled();
    await returnToForeground();
    expect(screen.UNSAFE_getByType('CameraPreview')).toBeOnTheScreen();
  });
});

describe('with the notification permission denied', () => {
  beforeEach(async () => {
    phone.services.notifier.hasPermission.mockResolvedValue(false);
    await pressText('Profile');
  });

  test('links from Profile to the settings', async () => {
    expectText('Notifications are off');
    await pressText('Open settings');
    expect(phone.services.notifier.openSettings).toHaveBeenCalled();
  });

  test('hides the banner once the settings allow them', async () => {
    phone.services.notifier.hasPermission.mockResolvedValue(true);
    await returnToForeground();
    expectNoText('Notifications are off');
  });
});

function choosePickerOption(label, optionLabel) {
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const option = picker.props.children.find(
    ({ props }) => props.label === optionLabel,
  );
  return runAndSettle(() =>
    fireEvent(picker, 'valueChange', option.props.value),
  );
}

if (Platform.OS === 'ios') {
  describe('the picker sheet', () => {
    beforeEach(async () => {
      await pressText('No hot water');
      await pressText('Priority');
      await choosePickerOption('Priority', 'Urgent');
    });

    test('saves nothing while the wheel turns', () => {
      expect(ticket.priority).toBe('normal');
    });

    test('saves and closes on Done', async () => {
      await pressText('Done');
      expect(ticket.priority).toBe('urgent');
      expectNoText('Done');
    });
  });
} else {
  test('saves the picker dialog’s choice at once', async () => {
    await pressText('No hot water');
    await choosePickerOption('Priority', 'Urgent');
    expect(ticket.priority).toBe('urgent');
  });

  describe('the hardware back button', () => {
    test('returns from a ticket to the list', async () => {
      await pressText('No hot water');
      await pressHardwareBack();
      expectText('Mine');
    });

    test('leaves select mode', async () => {
      await runAndSettle(() =>
        fireEvent(screen.getByText('No hot water'), 'longPress'),
      );
      expectText('Delete 1');
      await pressHardwareBack();
      expectNoText('Delete 1');
    });

    test('asks before discarding a typed note', async () => {
      await pressText('No hot water');
      await pressText('Note');
      await typeText('Note', 'Element has failed');
      await pressHardwareBack();
      await pressText('Keep editing');
      expect(screen.getByDisplayValue('Element has failed')).toBeOnTheScreen();
    });
  });
}
