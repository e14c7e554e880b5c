import { createClient } from '@supabase/supabase-js';
import { secretKeyFrom } from './secretKey.ts';

const secretKey = secretKeyFrom((name) => Deno.env.get(name));

export const service = createClient(Deno.env.get('SUPABASE_URL')!, secretKey, {
  auth: { persistSession: false, autoRefreshToken: false },
});
