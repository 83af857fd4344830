import { startCustomerForm } from './customerForm.js';
import { renderLogins } from './logins.js';
import { startMailbox } from './mailbox.js';
import { getSecondPhoneUrl, sendTestPush } from './phone.js';

document.getElementById('second-phone').href = getSecondPhoneUrl();
document.getElementById('test-push').onclick = sendTestPush;
startCustomerForm();
startMailbox();
renderLogins();
