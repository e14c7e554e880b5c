import * as v from 'valibot';
import { alertTexts } from '@/constants/texts/alerts';
import { links } from '@/constants/links';
import { notificationTexts } from '@/constants/texts/notifications';
import { reportTexts } from '@/constants/texts/reports';
import { dotted } from '../phrases';
import { topics } from '../topics';
import { instant } from '../values';

export const payloadSchema = v.object({
  id: v.string(),
  topic: v.picklist([...topics, 'reports']),
  itemId: v.pipe(v.string(), v.uuid()),
  title: v.string(),
  detail: v.nullish(v.string()),
  status: v.optional(v.string(), ''),
  isCritical: v.optional(v.boolean(), false),
  at: instant,
});

export type PushPayload = v.InferOutput<typeof payloadSchema>;

export type Banner = { id: string; title: string; text: string; link: string; isCritical: boolean };

const statuses: Partial<Record<string, string>> = { ...alertTexts.statuses, ...reportTexts.statuses };

export const bannerOf = ({ id, topic, itemId, title, detail, status, isCritical }: PushPayload): Banner => ({
  id,
  title,
  text: dotted(notificationTexts.kinds[isCritical ? 'critical' : topic], statuses[status], detail),
  link: `${links[topic]}/${itemId}`,
  isCritical,
});
