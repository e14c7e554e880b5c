import { serve } from '../_shared/serve.ts';
import { service } from '../_shared/service.ts';
import { send } from './send.ts';

// Anyone may call this: it reads nothing from the request, and only sends what triggers have recorded.
serve(async () => {
  for (;;) {
    const { data: records } = await service.rpc('claim_push_records').throwOnError();
    if (records.length === 0) return { done: true };
    for (const { id, topic, user_id: userId, payload } of records) {
      await send(topic ? { topic } : { userId }, payload);
      await service.rpc('finish_push_record', { record_id: id }).throwOnError();
    }
  }
});
