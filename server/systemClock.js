/** The clock interface: `now()` returns the current instant as an ISO string in UTC. */
export const systemClock = {
  now: () => new Date().toISOString(),
};
