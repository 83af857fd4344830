import { randomUUID } from 'node:crypto';
import {
  attachFile,
  createImage,
} from '../../../support/attachmentFixtures.js';
import { TICKET_VIEWERS } from '../expectations.js';

async function prepareDownload({ assignee, ticket }) {
  const attachment = await attachFile(assignee, ticket, {
    mimeType: 'image/png',
    content: await createImage(8, 8).png().toBuffer(),
  });
  return { params: { attachmentId: attachment.id } };
}

export const rows = [
  {
    route: 'PUT /tickets/:id/attachments/:attachmentId',
    expected: TICKET_VIEWERS,
    prepare: () => ({
      params: { attachmentId: randomUUID() },
      query: { fileName: 'report.txt' },
      body: Buffer.from('Tested OK'),
    }),
  },
  {
    route: 'GET /tickets/:id/attachments/:attachmentId',
    expected: TICKET_VIEWERS,
    prepare: prepareDownload,
  },
  {
    route: 'GET /tickets/:id/attachments/:attachmentId/thumbnail',
    expected: TICKET_VIEWERS,
    prepare: prepareDownload,
  },
];
