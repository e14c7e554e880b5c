import { callerOf } from '../_shared/caller.ts';
import { Refusal, serve } from '../_shared/serve.ts';
import { service } from '../_shared/service.ts';

const FILES_PER_CALL = 100;

async function removePhotos(account: string): Promise<void> {
  const { data: keys } = await service.rpc('photo_keys_of', { account }).throwOnError();
  while (keys.length > 0) {
    const { error } = await service.storage.from('report-photos').remove(keys.splice(0, FILES_PER_CALL));
    if (error) throw error;
  }
}

serve(async (request) => {
  const caller = await callerOf(request);
  if (caller === 'anonymous') throw new Refusal(401, 'Sign in first.');
  if (caller === 'deleted') return { done: true };

  await service.from('reports').delete().eq('user_id', caller.id).throwOnError();
  await removePhotos(caller.id);
  // After her data, so a call that fails halfway can be repeated. Foreign keys unlink responses, replies and devices.
  const { error } = await service.auth.admin.deleteUser(caller.id);
  if (error && error.code !== 'user_not_found') throw error;
  // An upload that was under way may have landed since. None can from here on.
  await removePhotos(caller.id);
  return { done: true };
});
