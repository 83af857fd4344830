import { requestCodeThroughApp } from '../support/signInThroughApp.js';
import { defineRootScreen, defineState, typeText } from './walkTour.js';

/** On a build with no server address. */
export const SERVER_ADDRESS_STOPS = [
  defineState('Connect to your business', ['Connect']),
];

/** The first sign-in of `user`, who has a temporary password. */
export function listSignInStops(stack, user) {
  async function enterCode(page) {
    const code = await requestCodeThroughApp(stack, page, user);
    await typeText('Code', code)(page);
  }

  return [
    defineRootScreen('SignIn', []),
    defineRootScreen('SignInCode', [enterCode]),
    defineRootScreen('ChoosePassword', ['Sign in']),
  ];
}
