import fc from 'fast-check';

const DEFAULT_SEED = 20_270_109;

fc.configureGlobal({ seed: Number(process.env.SEED ?? DEFAULT_SEED) });

/** fast-check with a fixed seed, which the SEED variable overrides. */
export { fc };
