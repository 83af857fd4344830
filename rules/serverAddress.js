import { z } from 'zod';
import { createTextSchema } from './fields.js';

const HTTPS_URL = /^https:\/\/[a-z0-9.-]+(:\d{1,5})?(\/[\w.~/-]*)?$/i;

function toHttpsUrl(address) {
  return `https://${address.replace(/^https:\/\/|\/+$/gi, '')}`;
}

/** Takes an address with or without its scheme, and outputs an HTTPS URL. */
export const serverAddressSchema = z.object({
  serverUrl: createTextSchema(200, 'Enter your server’s address')
    .refine(
      address => !/^http:/i.test(address),
      'Kelpie connects only securely. Use https:// in place of http://',
    )
    .transform(toHttpsUrl)
    .refine(
      url => HTTPS_URL.test(url),
      'Enter an address like jobs.example.com.au',
    ),
});
