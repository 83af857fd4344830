import escapeHtml from 'escape-html';
import moment from 'moment-timezone';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../fields.js';
import { replyBodySchema } from './messageSchemas.js';

// Formatting part of a placeholder, or the keyboard's spacing, must not break it.
const PLACEHOLDER = /\{([^{}]*)\}/g;
const MARKUP = /<[^<>]*>/g;

const PLACEHOLDER_NAMES = ['name', 'appointment'];

function toPlaceholderName(content) {
  return content
    .replace(MARKUP, '')
    .replace(/&nbsp;|\s/g, '')
    .toLowerCase();
}

function listPlaceholderNames(html) {
  return Array.from(html.matchAll(PLACEHOLDER), ([, content]) =>
    toPlaceholderName(content),
  );
}

export const savedReplySchema = z.object({
  id: idSchema.optional(),
  title: createTextSchema(60, 'Enter a title'),
  bodyHtml: replyBodySchema.refine(
    html =>
      listPlaceholderNames(html).every(name =>
        PLACEHOLDER_NAMES.includes(name),
      ),
    'Only {name} and {appointment} can be filled in',
  ),
});

/** Names the day in full, as an email may be read after "tomorrow" has passed. */
function formatAppointment({ scheduledStart, scheduledEnd }, timeZone) {
  const fullFormat = 'dddd D MMMM, h:mm a';
  const start = moment.tz(scheduledStart, timeZone);
  if (!scheduledEnd) {
    return start.format(fullFormat);
  }
  const end = moment.tz(scheduledEnd, timeZone);
  const endFormat = end.isSame(start, 'day') ? 'h:mm a' : fullFormat;
  return `${start.format(fullFormat)} to ${end.format(endFormat)}`;
}

export function canFillSavedReply({ bodyHtml }, ticket) {
  return (
    Boolean(ticket.scheduledStart) ||
    !listPlaceholderNames(bodyHtml).includes('appointment')
  );
}

/** The HTML of a saved reply with the ticket's customer and appointment filled in. */
export function fillSavedReply({ bodyHtml }, ticket, timeZone) {
  return bodyHtml.replace(PLACEHOLDER, (placeholder, content) => {
    const name = toPlaceholderName(content);
    // Other braces can span part of a tag, which must not be removed.
    if (!PLACEHOLDER_NAMES.includes(name)) {
      return placeholder;
    }
    const value =
      name === 'name'
        ? ticket.customer.name
        : formatAppointment(ticket, timeZone);
    return escapeHtml(value) + (content.match(MARKUP) ?? []).join('');
  });
}
