import { service } from '../_shared/service.ts';

export type Recipient = { topic: string } | { userId: string };

/** The server's side of push, and where a vendor would go. It can be called twice with the same payload id. */
export async function send(recipient: Recipient, payload: { id: string }): Promise<void> {
  const address = 'topic' in recipient ? { to_topic: recipient.topic } : { to_user: recipient.userId };
  await service.rpc('append_to_push_feed', { ...address, message: payload }).throwOnError();
}
