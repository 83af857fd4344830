import { Linking, Platform } from 'react-native';
import { showErrorToast } from './toast';

const MAPS_URL_PREFIX = Platform.OS === 'ios' ? 'maps:0,0?q=' : 'geo:0,0?q=';

async function openLink(url, failureMessage) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(failureMessage);
  }
}

/** The address and suburb on one line, without repeating a suburb that the address ends with. */
export function formatSiteAddress({ siteAddress, suburb }) {
  const locality = siteAddress
    .toLowerCase()
    .replace(/([\s,]+(nsw|vic|qld|sa|wa|tas|nt|act|\d{4}|australia))+$/, '');
  return locality.endsWith(suburb.toLowerCase())
    ? siteAddress
    : [siteAddress, suburb].filter(Boolean).join(', ');
}

export function openDialler(phone) {
  return openLink(
    `tel:${phone.replace(/[^\d+]/g, '')}`,
    'This device can’t make calls',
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
