if (!process.env.LOCAL_SUPABASES) throw new Error('Run the tests with "npm test" or "npm run test:browser".');

// Playwright counts its workers from 0, and Jest from 1.
const worker = process.env.TEST_PARALLEL_INDEX ?? (process.env.JEST_WORKER_ID ?? 1) - 1;

/** This worker's own local Supabase. */
export const local = JSON.parse(process.env.LOCAL_SUPABASES)[worker];
