import * as v from 'valibot';
import { callerOf } from '../_shared/caller.ts';
import { Refusal, serve } from '../_shared/serve.ts';
import { service } from '../_shared/service.ts';

const registration = v.pipe(
  v.string(),
  v.maxLength(1000),
  v.parseJson(),
  v.object({
    id: v.pipe(v.string(), v.regex(/^[\w:.-]{16,200}$/)),
    topics: v.array(v.picklist(['alerts', 'events', 'news', 'surveys'])),
  }),
);

serve(async (request) => {
  const body = v.safeParse(registration, await request.text());
  if (!body.success)
    throw new Refusal(400, 'Send an id of 16 to 200 characters, and topics out of alerts, events, news and surveys.');
  const caller = await callerOf(request);
  if (caller === 'deleted') throw new Refusal(401, 'The account has been deleted.');

  const { id, topics } = body.output;
  const account = caller === 'anonymous' ? null : caller.id;
  await service.rpc('register_device', { device_id: id, chosen_topics: [...new Set(topics)], account }).throwOnError();
  return { done: true };
});
