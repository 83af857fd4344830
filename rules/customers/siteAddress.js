/** The address and suburb on one line, without repeating a suburb that the address ends with. */
export function formatSiteAddress({ siteAddress, suburb }) {
  const locality = siteAddress
    .toLowerCase()
    .replace(/([\s,]+(nsw|vic|qld|sa|wa|tas|nt|act|\d{4}|australia))+$/, '');
  return locality.endsWith(suburb.toLowerCase())
    ? siteAddress
    : [siteAddress, suburb].filter(Boolean).join(', ');
}
