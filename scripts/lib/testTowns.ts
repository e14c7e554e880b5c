import { availableParallelism } from 'node:os';
import { uploadDemoPictures, withScratchTown } from './demoTown';
import { sparePorts, startLocalSupabase, stopLocalSupabase, type LocalSupabase } from './localSupabase';

type Locals = [LocalSupabase, ...LocalSupabase[]];

const WORKERS = Math.min(3, availableParallelism());

/** Tests empty their database, so each worker needs a local Supabase of its own. A partial run gets one. */
export const withTestTowns = (isWholeRun: boolean, work: (locals: Locals) => Promise<void>): Promise<void> =>
  withScratchTown(async (first) => {
    const ports = isWholeRun ? sparePorts(first, WORKERS - 1) : [];
    try {
      const locals: Locals = [first];
      for (const port of ports) locals.push(await startLocalSupabase({ reset: true, port }));
      await Promise.all(locals.slice(1).map(uploadDemoPictures));
      await work(locals);
    } finally {
      ports.forEach(stopLocalSupabase);
    }
  });
