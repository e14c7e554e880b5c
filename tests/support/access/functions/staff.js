import { randomUUID } from 'node:crypto';
import { addAlert, addEvent, addPicture } from '../../content';
import { sql } from '../../town';
import { aDraft, sqlFunction } from '../attempts';
import { EDITOR, eventFields, idOf } from '../scene';

export const functions = {
  ...sqlFunction('survey_comments', EDITOR, async (scene) => ({ survey: await idOf(scene.answeredSurvey()) })),
  ...sqlFunction('staff_items', EDITOR, () => addEvent().then(() => ({ topic: 'events' }))),
  ...sqlFunction('staff_item', EDITOR, aDraft),
  // A deleted draft leaves no row to return, so success is the lack of an error.
  'function delete_draft': {
    call: [EDITOR, async (client) => ({ error: (await client.rpc('delete_draft', await aDraft())).error })],
  },
  ...sqlFunction('save_content', EDITOR, () => ({ topic: 'events', item_id: randomUUID(), fields: eventFields })),
  ...sqlFunction('change_alert', EDITOR, () =>
    addAlert().then(({ id, updated_at }) => ({
      item_id: id,
      new_status: 'resolved',
      new_note: '',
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
