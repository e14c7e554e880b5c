import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { formTexts } from '@/constants/texts/forms';
import { inboxTexts } from '@/constants/texts/inbox';
import { typedText } from '../typedText';
import { reportCategories, reportStatuses, type Report } from './report';
import { isFinal } from './transitions';

/** What a dispatcher sends. Null leaves a field as it is, and a retry has the same `id`. */
export type NewUpdate = {
  id: string;
  status: Report['status'] | null;
  category: Report['category'] | null;
  reply: string;
};

export const KEEP = 'keep';

const fieldsSchema = v.object({
  status: v.picklist([KEEP, ...reportStatuses]),
  category: v.picklist([KEEP, ...reportCategories]),
  reply: typedText(0, limits.note),
});

export type UpdateDraft = v.InferOutput<typeof fieldsSchema>;

export const updateDraftSchema = v.pipe(
  fieldsSchema,
  v.forward(
    v.check(({ status, category, reply }) => !!reply || status !== KEEP || category !== KEEP, inboxTexts.nothing),
    ['reply'],
  ),
  v.forward(
    v.check(({ status, reply }) => !!reply || status !== 'rejected', formTexts.refusals.reply_needed),
    ['reply'],
  ),
  v.forward(
    v.check(
      ({ status, category }) => category === KEEP || status === KEEP || !isFinal(status),
      inboxTexts.onlyWhileOpen,
    ),
    ['category'],
  ),
);

export const blankUpdate: UpdateDraft = { status: KEEP, category: KEEP, reply: '' };

export const newUpdateOf = (id: string, { status, category, reply }: UpdateDraft): NewUpdate => ({
  id,
  status: status === KEEP ? null : status,
  category: category === KEEP ? null : category,
  reply,
});
