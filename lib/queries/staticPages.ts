import * as v from 'valibot';
import { bodySchema, type Body } from '@/lib/rules/richText/body';
import type { PageSlug } from '@/lib/rules/staticPages';
import { queryPublic } from './clients/publicClient';

/** Empty until the town has written it. */
export const fetchStaticPage = (slug: PageSlug): Promise<Body[]> =>
  queryPublic(v.array(bodySchema), (client) =>
    client.from('static_pages').select('id:slug, body_html, updated_at').eq('slug', slug),
  );
