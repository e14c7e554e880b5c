import * as v from 'valibot';
import { limits } from '@/constants/limits';
import { reportTexts } from '@/constants/texts/reports';
import { characterCount, typedText } from '../typedText';
import { reportCategories, type Report, type ReportFields } from './report';

export const reportDraftSchema = v.pipe(
  v.object({
    category: v.picklist(reportCategories, reportTexts.categoryNeeded),
    description: typedText(limits.shortestReport, limits.report),
    /** A file just picked, or the key of one that is already in Storage. */
    photos: v.array(v.union([v.object({ uri: v.string() }), v.object({ key: v.string() })])),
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

export const draftOf = ({ category, description, photoKeys, lat, lng, address }: Report): ReportDraft => ({
  category,
  description,
  photos: photoKeys.map((key) => ({ key })),
  position: lat === null || lng === null ? null : { lat, lng },
  address: address ?? '',
});

export const fieldsOf = ({ category, description, position, address }: ReportDraft): ReportFields => ({
  category,
  description,
  lat: position?.lat ?? null,
  lng: position?.lng ?? null,
  address: address || null,
});
