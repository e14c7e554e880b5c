import * as v from 'valibot';

/** What a slice keeps on the phone. */
export type StoredFormat<State> = {
  version: number;
  /** Its storage key, for a slice that has been renamed. */
  key?: string;
  /** A cache can be fetched again, so an unreadable one is dropped. A record is the person's own, and is kept. */
  kind: 'cache' | 'record';
  schema: v.GenericSchema<unknown, Partial<State>>;
  /** By the version that each one produces. It is given the previous version's data, unchecked. */
  migrations?: Migrations;
  pick?(state: State): unknown;
};

export type Migrations = Record<number, (previous: never) => unknown>;

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer()), data: v.unknown() });

export const serialize = <State>({ version, pick }: StoredFormat<State>, state: State): string =>
  JSON.stringify({ version, data: pick ? pick(state) : state });

/** Migrates to the current version. Throws if the text is damaged, or is from a later release. */
export function deserialize<State>({ version, schema, migrations }: StoredFormat<State>, text: string): Partial<State> {
  const stored = v.parse(envelopeSchema, JSON.parse(text));
  let data = stored.data;
  for (let next = stored.version + 1; next !== version + 1; next += 1) {
    const migrate = migrations?.[next];
    if (!migrate) throw new RangeError(`No migration to version ${next}.`);
    data = migrate(data as never);
  }
  return v.parse(schema, data);
}
