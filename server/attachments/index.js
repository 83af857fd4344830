import {
  attachmentParamsSchema,
  uploadQuerySchema,
} from '@kelpie/rules/tickets/attachments';
import { downloadAttachment, downloadThumbnail } from './downloadAttachment.js';
import { uploadAttachment } from './uploadAttachment.js';

const ATTACHMENT_URL = '/tickets/:id/attachments/:attachmentId';

export const attachmentFeature = {
  routes: [
    {
      method: 'PUT',
      url: ATTACHMENT_URL,
      summary: 'Attach the request body to a ticket as a file',
      access: 'user',
      schema: {
        params: attachmentParamsSchema,
        querystring: uploadQuerySchema,
      },
      streamsBody: true,
      managesTransaction: true,
      requestsPerMinute: 600,
      handler: uploadAttachment,
    },
    {
      method: 'GET',
      url: ATTACHMENT_URL,
      summary: 'Download an attachment',
      access: 'user',
      schema: { params: attachmentParamsSchema },
      requestsPerMinute: 600,
      handler: downloadAttachment,
    },
    {
      method: 'GET',
      url: `${ATTACHMENT_URL}/thumbnail`,
      summary: 'Download the thumbnail of an image attachment',
      access: 'user',
      schema: { params: attachmentParamsSchema },
      requestsPerMinute: 1200,
      handler: downloadThumbnail,
    },
  ],
};
