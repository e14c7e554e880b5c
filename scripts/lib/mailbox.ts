import { readFileSync } from 'node:fs';
import type { LocalSupabase } from './localSupabase';

/** The last sign-in code that the local Supabase sent to this address. */
export async function lastCodeSentTo({ mailbox }: LocalSupabase, email: string, ask = fetch): Promise<string> {
  const mail = mailbox.startsWith('http')
    ? (await (await ask(`${mailbox}/api/v1/search?query=${encodeURIComponent(`to:${email}`)}`)).json()).messages[0]
        .Snippet
    : readFileSync(mailbox, 'utf8').split(`To: ${email}`).slice(1).at(-1);
  const code = /\b\d{6}\b/.exec(mail)?.[0];
  if (!code) throw new Error(`No code was sent to ${email}.`);
  return code;
}
