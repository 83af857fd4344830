import {
  credentialsSchema,
  passwordChangeSchema,
  refreshSchema,
  verificationSchema,
} from '@kelpie/rules/users/authSchemas';
import { changePassword } from './credentials.js';
import { endSession } from './sessionQueries.js';
import { refreshSession } from './sessions.js';
import { completeSignIn, startSignIn } from './signIn.js';

export const authRoutes = [
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Check a password and email a sign-in code',
    access: 'public',
    schema: { body: credentialsSchema },
    handler: context => startSignIn(context, context.body),
  },
  {
    method: 'POST',
    url: '/auth/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    schema: { body: verificationSchema },
    handler: context => completeSignIn(context, context.body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    schema: { body: refreshSchema },
    handler: context => refreshSession(context, context.body.refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/password',
    summary: 'Change your password and sign your other devices out',
    access: 'user',
    allowsTemporaryPassword: true,
    // An idempotent write would store a fast hash of the passwords.
    managesTransaction: true,
    requestsPerMinute: 30,
    schema: { body: passwordChangeSchema },
    async handler(context) {
      await changePassword(context, context.request.session, context.body);
      return {};
    },
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End this session',
    access: 'user',
    allowsTemporaryPassword: true,
    async handler(context) {
      await endSession(context, {
        userId: context.user.id,
        sessionId: context.request.session.id,
      });
    },
  },
];
