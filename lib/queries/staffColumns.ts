import snakify from 'snakify-ts';
import { htmlOfMarkdown } from '@/lib/rules/richText/markdown';
import type { DraftBody, Drafts } from '@/lib/rules/staff/drafts';
import type { Subject } from '@/lib/rules/staff/staffItem';
import { isoTime } from './pages';
import { pictureUrl } from './pictures';

const time = (value: number | null | undefined): string | null | undefined =>
  typeof value === 'number' ? isoTime(value) : value;

export const htmlOfBody = ({ text, isHtml }: DraftBody): string =>
  isHtml ? text : htmlOfMarkdown(text, pictureUrl(''));

export const bodyColumns = (body: DraftBody): { bodySource: string | null; bodyHtml: string } => ({
  bodySource: body.isHtml ? null : body.text,
  bodyHtml: htmlOfBody(body),
});

const withBody = ({ body, ...rest }: { body?: DraftBody }): object => ({ ...rest, ...(body && bodyColumns(body)) });

// What is undefined here is left out of the request.
const converters: { [Kind in Subject]: (fields: Partial<Drafts[Kind]>) => object } = {
  alerts: (fields) => ({
    ...fields,
    startsAt: time(fields.startsAt),
    expectedEndAt: time(fields.expectedEndAt),
    note: undefined,
    notify: undefined,
  }),
  events: (fields) => ({ ...fields, startsAt: time(fields.startsAt), endsAt: time(fields.endsAt) }),
  surveys: (fields) => ({ ...fields, opensAt: time(fields.opensAt), closesAt: time(fields.closesAt) }),
  news: withBody,
  pages: withBody,
};

/** A draft's fields as the columns of its table. */
export const columnsOf = <Kind extends Subject>(subject: Kind, fields: Partial<Drafts[Kind]>): object =>
  snakify(converters[subject](fields));
