// Above the server's own limit, so that the panel shows the server's refusal.
const BODY_LIMIT_BYTES = 200 * 1024 * 1024;

/** The routes with which the dev panel emails the business as a customer. */
export function registerCustomerRoutes(app, mailbox, getStack) {
  const options = { bodyLimit: BODY_LIMIT_BYTES };

  app.addContentTypeParser(
    'message/rfc822',
    { parseAs: 'buffer' },
    async (_request, body) => body,
  );

  app.post('/dev/raw-mail', options, ({ body }) =>
    getStack().sendRawMail(body),
  );

  app.post('/dev/customer-mail', options, ({ body }) =>
    getStack().sendCustomerMail({
      parentMail: mailbox.getMail(body.parentIndex),
      from: { name: body.name, address: body.email },
      subject: body.subject,
      text: body.text,
      attachments: body.attachments.map(({ fileName, base64 }) => ({
        filename: fileName,
        content: Buffer.from(base64, 'base64'),
      })),
    }),
  );
}
