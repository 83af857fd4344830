import { startCustomerForm } from './customerForm.js';
import { renderLogins } from './logins.js';
import { startMailbox } from './mailbox.js';
import { getSecondPhoneUrl } from './phone.js';

document.getElementById('second-phone').href = getSecondPhoneUrl();
startCustomerForm();
startMailbox();
renderLogins();
