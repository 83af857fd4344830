import { randomInt, randomUUID } from 'node:crypto';
import {
  credentialsSchema,
  refreshSchema,
  verificationSchema,
} from '@kelpie/rules/users/authSchemas';
import { newUserSchema, userEditSchema } from '@kelpie/rules/users/userSchemas';
import { authErrors } from '../../server/auth/authErrors.js';
import { errors } from '../../server/errors.js';

export const accountRoutes = {
  'POST /auth/login': {
    access: 'public',
    schema: credentialsSchema,
    handler({ db, input }) {
      const user = db.users.find(({ email }) => email === input.email);
      if (!user?.active || db.passwordsByUser.get(user) !== input.password) {
        throw authErrors.credentialsIncorrect();
      }
      const id = randomUUID();
      db.challenges.push({
        id,
        user,
        code: String(randomInt(100_000, 1_000_000)),
      });
      return { challengeId: id };
    },
  },

  'POST /auth/verify': {
    access: 'public',
    schema: verificationSchema,
    handler({ db, input }) {
      const challenge = db.challenges.find(
        ({ id }) => id === input.challengeId,
      );
      if (challenge?.code !== input.code) {
        throw authErrors.codeIncorrect();
      }
      return { ...db.issueTokens(challenge.user), user: challenge.user };
    },
  },

  'POST /auth/refresh': {
    access: 'public',
    schema: refreshSchema,
    handler({ db, input }) {
      const user = db.usersByRefreshToken.get(input.refreshToken);
      if (!user?.active) {
        throw errors.unauthenticated();
      }
      return db.issueTokens(user);
    },
  },

  'POST /auth/logout': {
    handler({ db, accessToken }) {
      db.usersByAccessToken.delete(accessToken);
      return {};
    },
  },

  'GET /users': {
    access: 'admin',
    handler: ({ db }) => ({ items: db.users, nextCursor: null }),
  },

  'POST /users': {
    access: 'admin',
    schema: newUserSchema,
    handler({ db, input }) {
      const password = randomUUID();
      // The real server also writes a default signature.
      const { signatureHtml, ...user } = db.insertUser({
        ...input,
        password,
        mustChangePassword: true,
      });
      return { ...user, temporaryPassword: password };
    },
  },

  'PATCH /users/:userId': {
    access: 'admin',
    schema: userEditSchema,
    handler({ db, userId, input }) {
      db.listRevision = randomUUID();
      return Object.assign(
        db.users.find(({ id }) => id === userId),
        input,
      );
    },
  },

  'GET /notifications/unread': { handler: () => ({ items: [] }) },
};
