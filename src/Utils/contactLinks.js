import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';
import { Linking, Platform } from 'react-native';
import { showErrorToast } from './toast';

const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';
const SMS_BODY_SEPARATOR = Platform.OS === 'ios' ? '&' : '?';

const toDialString = phone => phone.replace(/[^\d+]/g, '');

export async function openLink(
  url,
  failureMessage = 'This device can’t open that link',
) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(failureMessage);
  }
}

export function openDialler(phone) {
  return openLink(`tel:${toDialString(phone)}`, 'This device can’t make calls');
}

export function openMessagingApp(phone, text) {
  return openLink(
    `sms:${toDialString(phone)}${SMS_BODY_SEPARATOR}body=${encodeURIComponent(text)}`,
    'This device has no messaging app',
  );
}

/** `site` is anything with `siteAddress` and `suburb`, such as a ticket or a customer. */
export function openMaps(site) {
  return openLink(
    MAPS_URL_PREFIX + encodeURIComponent(formatSiteAddress(site)),
    'This device has no maps app',
  );
}

export function openMailApp(email) {
  return openLink(
    `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
    'This device has no email app',
  );
}
