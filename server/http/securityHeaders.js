// Customers' pages need only their inline style sheet and their own forms.
const POLICY_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
  styleSrc: ["'unsafe-inline'"],
  formAction: ["'self'"],
};

/** Options for @fastify/helmet. `directives` replace those of the same name in the policy. */
export function getHelmetOptions(directives) {
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { ...POLICY_DIRECTIVES, ...directives },
    },
  };
}
