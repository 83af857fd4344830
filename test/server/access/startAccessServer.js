import { startServerWithProcessor } from '../../support/cardFixtures.js';

/** A server on which every route can succeed, with one caller for each role. */
export async function startAccessServer() {
  const server = await startServerWithProcessor();
  const callers = {
    anonymous: server.anonymous,
    disabled: await server.createUser({ role: 'admin', active: false }),
    otherTechnician: await server.createUser(),
    contractor: await server.createUser({ isContractor: true }),
    assignee: await server.createUser(),
    admin: await server.createUser({ role: 'admin' }),
  };
  return { server, callers };
}
