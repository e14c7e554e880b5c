import { readdirSync, readFileSync } from 'node:fs';
import { escapeLiteral } from 'pg';
import sharp from 'sharp';
import { runSql, serviceClient, startLocalSupabase, type LocalSupabase } from './localSupabase';

const PICTURES = 'supabase/demo-pictures';

/** SQL cannot put files into Storage, so the seed's pictures are drawn and uploaded here. */
export async function uploadDemoPictures(local: LocalSupabase): Promise<void> {
  const bucket = serviceClient(local).storage.from('content-pictures');
  for (const file of readdirSync(PICTURES)) {
    const jpeg = await sharp(`${PICTURES}/${file}`).resize(960).jpeg({ quality: 80 }).toBuffer();
    const { error } = await bucket.upload(`demo/${file.replace('.svg', '.jpg')}`, jpeg, {
      contentType: 'image/jpeg',
      upsert: true,
    });
    if (error) throw error;
  }
}

const calm = ['scripts/sql/empty-town.sql', 'supabase/seed.sql'];

/** The SQL that makes each day. The morning follows on from a storm that is already loaded. */
export const demoDays = {
  calm,
  storm: [...calm, 'scripts/sql/storm-night.sql'],
  morning: ['scripts/sql/storm-morning.sql'],
};

export async function loadDemoTown(local: LocalSupabase, day: keyof typeof demoDays = 'calm'): Promise<void> {
  // In this computer's zone, so that the coffee morning is in the morning.
  const zone = `set time zone ${escapeLiteral(new Intl.DateTimeFormat().resolvedOptions().timeZone)};`;
  await runSql(local, [zone, ...demoDays[day].map((file) => readFileSync(file, 'utf8'))].join('\n'));
  await uploadDemoPictures(local);
}

/** Gives the work a freshly reset local Supabase, and leaves the demo town in it afterwards. */
export async function withScratchTown(work: (local: LocalSupabase) => Promise<void>): Promise<void> {
  const local = await startLocalSupabase({ reset: true });
  await uploadDemoPictures(local);
  await work(local).finally(() => loadDemoTown(local));
}
