import manifest from '../package.json' with { type: 'json' };

/** The arguments between `exec node` and the entry point in `npm start`. */
export const PRODUCTION_NODE_FLAGS = manifest.scripts.start.split(' ').slice(2, -1);
