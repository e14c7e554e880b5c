import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { reportTexts } from '@/constants/texts/reports';
import { characterCount, typedText } from '../typedText';
import { positionOf } from './labels';
import { reportCategories, type ReportFields } from './report';

export const reportDraftSchema = v.pipe(
  v.object({
    category: v.picklist(reportCategories, reportTexts.categoryNeeded),
    description: typedText(limits.shortestReport, limits.report),
    /** By name. Each is in Storage if the report already has it, and otherwise kept on the phone. */
    photos: v.array(v.string()),
    position: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
    address: typedText(0, limits.place),
  }),
  v.forward(
    v.partialCheck(
      [['position'], ['address']],
      ({ position, address }) => position !== null || characterCount(address) >= limits.shortestAddress,
      reportTexts.addressNeeded,
    ),
    ['address'],
  ),
);

export type ReportDraft = v.InferOutput<typeof reportDraftSchema>;

export const blankReport: Partial<ReportDraft> = {
  category: undefined,
  description: '',
  photos: [],
  position: null,
  address: '',
};

export const draftOf = (fields: ReportFields, photos: string[]): ReportDraft => ({
  category: fields.category,
  description: fields.description,
  photos,
  position: positionOf(fields),
  address: fields.address ?? '',
});

export const fieldsOf = ({ category, description, position, address }: ReportDraft): ReportFields => ({
  category,
  description,
  lat: position?.lat ?? null,
  lng: position?.lng ?? null,
  address: address || null,
});
