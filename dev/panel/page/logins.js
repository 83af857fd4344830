import { renderTemplate, runWithStatus } from './elements.js';
import { fillField, findField } from './phone.js';

function fillLogin({ email, password }) {
  const emailField = findField('username');
  const passwordField = findField('current-password');
  if (!emailField || !passwordField) {
    throw new Error('Go to the sign-in form first. Sign out is in Profile.');
  }
  fillField(emailField, email);
  fillField(passwordField, password);
}

function renderLogin(login) {
  const item = renderTemplate('login-template', login);
  item.querySelector('button').onclick = () =>
    runWithStatus('logins-status', () => fillLogin(login));
  return item;
}

export async function renderLogins() {
  const response = await fetch('/dev/logins');
  const logins = await response.json();
  document.getElementById('password').textContent = logins[0].password;
  document.getElementById('logins').append(...logins.map(renderLogin));
}
