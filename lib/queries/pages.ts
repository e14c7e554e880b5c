import * as v from 'valibot';
import { logError } from '@/lib/device/log';
import { Failure } from '@/lib/rules/failure';
import type { Page, Timed } from '@/lib/rules/listing';
import { instant } from '@/lib/rules/values';
import { queryPublic, type RunQuery } from './clients/publicClient';

const rawPage = v.object({ rows: v.array(v.unknown()), more: v.boolean() });

const identified = v.object({ id: v.string() });

/** A row that cannot be read is logged and left out, and the others still count. */
export function readableRows<Row>(schema: v.GenericSchema<unknown, Row>, rows: unknown[]): Row[] {
  return rows.flatMap((row) => {
    const parsed = v.safeParse(schema, row);
    if (!parsed.success) logError('read a row', new v.ValiError(parsed.issues));
    return parsed.success ? [parsed.output] : [];
  });
}

export const idsOf = (rows: unknown[]): string[] => readableRows(identified, rows).map(({ id }) => id);

const readPage = <Item>(
  schema: v.GenericSchema<unknown, Item>,
  { rows, more }: v.InferOutput<typeof rawPage>,
): Page<Item> => ({
  items: readableRows(schema, rows),
  ids: idsOf(rows),
  rowCount: rows.length,
  more,
});

/** Calls one of the SQL functions that return a page of rows and the server's time. */
export async function fetchPage<Item>(
  schema: v.GenericSchema<unknown, Item>,
  sqlFunction: string,
  parameters: object,
  runQuery: RunQuery = queryPublic,
): Promise<Timed<Page<Item>>> {
  const reply = await runQuery(v.object({ ...rawPage.entries, serverTime: instant }), (client) =>
    client.rpc(sqlFunction, parameters),
  );
  const page = readPage(schema, reply);
  // Rows that cannot be read are not the same as no rows, but at the end of a list they hide nothing else.
  const isLastOfSeveral = !page.more && 'after_id' in parameters && !!parameters.after_id;
  if (reply.rows.length > 0 && page.items.length === 0 && !isLastOfSeveral) throw new Failure('server');
  return { ...page, serverTime: reply.serverTime };
}

export const isoTime = (time: number): string => new Date(time).toISOString();

/** Keyset paging: the next page starts after the last row of this one. */
export const cursor = <Item extends { id: string }>(after: Item | undefined, time: (item: Item) => number): object =>
  after ? { after_at: isoTime(time(after)), after_id: after.id } : {};
