import * as v from 'valibot';
import { bodySchema, DECLARATION_SLUG, type Body } from '@/lib/rules/richText/body';
import { queryPublic } from './clients/publicClient';

/** Empty until the town has written one. */
export const fetchDeclaration = (): Promise<Body[]> =>
  queryPublic(v.array(bodySchema), (client) =>
    client.from('static_pages').select('id:slug, body_html, updated_at').eq('slug', DECLARATION_SLUG),
  );
