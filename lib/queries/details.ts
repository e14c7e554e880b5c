import * as v from 'valibot';
import { alertSchema, type Alert } from '@/lib/rules/alerts/alert';
import { eventSchema, type TownEvent } from '@/lib/rules/events/event';
import type { Timed } from '@/lib/rules/listing';
import { surveySchema, type Survey } from '@/lib/rules/surveys/survey';
import { instant } from '@/lib/rules/values';
import { queryPublic } from './clients/publicClient';
import { readableRows } from './pages';

export const DETAILS_PER_REQUEST = 10;

export type WantedDetails = { topic: 'alerts' | 'events' | 'surveys'; id: string; held?: Alert };

export type Details = Timed<{ alerts: Alert[]; events: TownEvent[]; surveys: Survey[] }>;

const row = v.looseObject({ id: v.string(), laterEntries: v.optional(v.array(v.unknown())) });

type Row = v.InferOutput<typeof row>;

const joined = (sent: Row, held?: Alert): object =>
  sent.laterEntries && held
    ? {
        ...sent,
        description: held.description,
        timeline: [...held.timeline, ...sent.laterEntries],
        isShortened: held.isShortened,
      }
    : sent;

/** Whole items. Of an alert that is already held, only the later entries travel. */
export async function fetchDetails(wanted: WantedDetails[]): Promise<Details> {
  const { serverTime, rows } = await queryPublic(v.object({ serverTime: instant, rows: v.array(row) }), (client) =>
    client.rpc('content_details', {
      wanted: wanted.map(({ topic, id, held }) => ({ topic, id, mark: held?.textMark })),
    }),
  );
  const rowsOf = (topic: WantedDetails['topic']): object[] =>
    wanted
      .filter((asked) => asked.topic === topic)
      .flatMap(({ id, held }) => rows.filter((sent) => sent.id === id).map((sent) => joined(sent, held)));
  return {
    serverTime,
    alerts: readableRows(alertSchema, rowsOf('alerts')),
    events: readableRows(eventSchema, rowsOf('events')),
    surveys: readableRows(surveySchema, rowsOf('surveys')),
  };
}
