import { countMinutes } from '@kelpie/rules/dates/period';
import { draftSchema, replySchema } from '@kelpie/rules/mail/messageSchemas';
import { uploadQuerySchema } from '@kelpie/rules/tickets/attachments';
import { noteSchema } from '@kelpie/rules/tickets/ticketSchemas';
import { getStatusAfterReply } from '@kelpie/rules/tickets/ticketStatus';
import { assertValidEntry } from '@kelpie/rules/time/timeEntry';
import { newTimeEntrySchema } from '@kelpie/rules/time/timeSchemas';
import { getNow } from './FakeDatabase.js';

/** A route that adds `buildRecord(context, ticket)` to a ticket's `section`. */
function createRecordRoute(section, schema, buildRecord) {
  return {
    schema,
    handler(context) {
      const { db, user, ticketId } = context;
      const ticket = db.getVisibleTicket(user, ticketId);
      return db.insertRecord(ticket, section, buildRecord(context, ticket));
    },
  };
}

function saveDraft({ db, user, ticketId }, bodyHtml) {
  const draft = { ticketId, userId: user.id, bodyHtml, updatedAt: getNow() };
  db.drafts.set(user.id + ticketId, draft);
  return draft;
}

export const timelineRoutes = {
  'POST /tickets/:ticketId/notes': createRecordRoute(
    'notes',
    noteSchema,
    ({ user, input }) => ({ ...input, authorId: user.id }),
  ),

  'POST /tickets/:ticketId/time-entries': createRecordRoute(
    'timeEntries',
    newTimeEntrySchema,
    ({ user, ticketId, input }) => {
      assertValidEntry({ ...input, ticketId });
      return {
        userId: user.id,
        minutes: countMinutes(input),
        billable: true,
        description: '',
        invoiceId: null,
        updatedAt: getNow(),
        ...input,
      };
    },
  ),

  'PUT /tickets/:ticketId/attachments/:attachmentId': createRecordRoute(
    'attachments',
    uploadQuerySchema,
    ({ user, attachmentId, mimeType, content, input }) => ({
      ...input,
      id: attachmentId,
      mimeType,
      sizeBytes: Buffer.byteLength(content),
      uploadState: 'uploaded',
      uploadedBy: user.id,
    }),
  ),

  'POST /tickets/:ticketId/messages': createRecordRoute(
    'messages',
    replySchema,
    (context, ticket) => {
      const { db, user } = context;
      const { awaitCustomer, ...reply } = context.input;
      saveDraft(context, '');
      db.updateTicket(ticket, {
        status: getStatusAfterReply(ticket.status, awaitCustomer),
      });
      return {
        direction: 'outbound',
        kind: 'reply',
        authorId: user.id,
        to: [ticket.customer.email],
        cc: [],
        signatureHtml: user.signatureHtml,
        attachmentIds: [],
        sendState: 'queued',
        ...reply,
      };
    },
  ),

  'PUT /tickets/:ticketId/draft': {
    schema: draftSchema,
    handler: context => saveDraft(context, context.input.bodyHtml),
  },

  'GET /tickets/:ticketId/draft': {
    handler: ({ db, user, ticketId }) =>
      db.drafts.get(user.id + ticketId) ?? { bodyHtml: '' },
  },
};
