import { randomUUID } from 'node:crypto';
import { addAlert, addEvent, addPicture } from '../../content';
import { sql } from '../../town';
import { aDraft, sqlFunction } from '../attempts';
import { draft, EDITOR, eventFields, idOf } from '../scene';

export const functions = {
  ...sqlFunction('survey_comments', EDITOR, async (scene) => ({ survey: await idOf(scene.answeredSurvey()) })),
  ...sqlFunction('staff_items', EDITOR, () => addEvent(draft).then(() => ({ topic: 'events' }))),
  ...sqlFunction('staff_live_items', EDITOR, () => addEvent().then(() => ({ topic: 'events' }))),
  ...sqlFunction('staff_item', EDITOR, aDraft),
  // A deleted draft leaves no row to return, so success is the lack of an error.
  'function delete_draft': {
    call: [
      EDITOR,
      async (client) => {
        const { id, updated_at } = await addEvent(draft);
        return {
          error: (await client.rpc('delete_draft', { topic: 'events', item_id: id, seen_version: updated_at })).error,
        };
      },
    ],
  },
  ...sqlFunction('save_content', EDITOR, () => ({ topic: 'events', item_id: randomUUID(), fields: eventFields })),
  ...sqlFunction('change_alert', EDITOR, () =>
    addAlert().then(({ id, updated_at }) => ({
      item_id: id,
      change_id: randomUUID(),
      fields: { status: 'resolved' },
      seen_version: updated_at,
    })),
  ),
  ...sqlFunction('pictures_to_remove', EDITOR, async () => {
    await sql('delete from events where id = $1', await idOf(addEvent({ image_key: await addPicture() })));
    return {};
  }),
  ...sqlFunction('staff_page', EDITOR, async (scene) => ({ page_slug: await idOf(scene.declaration()) })),
  ...sqlFunction('save_page', EDITOR, () =>
    sql('delete from static_pages').then(() => ({ page_slug: 'accessibility', source: 'x', html: 'x' })),
  ),
};
