/** The status that each caller gets from a route, by who may use that route. */
export const EVERYONE = {
  anonymous: 200,
  disabled: 200,
  otherTechnician: 200,
  contractor: 200,
  assignee: 200,
  admin: 200,
};

export const SIGNED_IN = { ...EVERYONE, anonymous: 401, disabled: 401 };

export const TICKET_VIEWERS = {
  ...SIGNED_IN,
  otherTechnician: 404,
  contractor: 404,
};

export const ADMINS = {
  ...SIGNED_IN,
  otherTechnician: 403,
  contractor: 403,
  assignee: 403,
};
