/** "*ContactName", "Contact name" and "contact_name" all become "contactname". */
export function normalizeHeading(heading) {
  return heading
    .toLowerCase()
    .replaceAll('#', 'number')
    .replace(/[^\p{L}\d]/gu, '');
}

/** Every heading made of one of `prefixes` and then one of `suffixes`. */
export function combineHeadings(prefixes, suffixes) {
  return prefixes.flatMap(prefix =>
    suffixes.map(suffix => `${prefix} ${suffix}`),
  );
}

/** Maps each normalised heading to `{ field, rank }`. An earlier heading has a lower rank. */
export function indexHeadings(headingsByField) {
  return new Map(
    Object.entries(headingsByField).flatMap(([field, headings]) =>
      headings.map((heading, rank) => [
        normalizeHeading(heading),
        { field, rank },
      ]),
    ),
  );
}
