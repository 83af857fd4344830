import { formatSiteAddress } from '@kelpie/rules/customers/siteAddress';

export function buildOnMyWayText(ticket, user, business) {
  const address = formatSiteAddress(ticket);
  const sender = business?.name
    ? `${user.name} from ${business.name}`
    : user.name;
  const destination = address ? ` to ${address}` : '';
  // A curly apostrophe is outside the SMS alphabet, and would halve a message's capacity.
  return `Hi, it's ${sender}. I'm on my way${destination}.`;
}
