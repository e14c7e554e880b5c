import type { ComponentProps, ReactElement } from 'react';
import { reportTexts } from '@/constants/texts/reports';
import { ChipsField } from '../form/ChoiceFields';
import { TextField } from '../form/TextField';
import { PhotosField } from './PhotosField';
import { PositionField } from './PositionField';

export const ReportFields = (photos: ComponentProps<typeof PhotosField>): ReactElement => (
  <>
    <ChipsField name="category" label={reportTexts.category} options={reportTexts.categories} />
    <TextField name="description" label={reportTexts.description} multiline />
    <PhotosField {...photos} />
    <PositionField />
    <TextField name="address" label={reportTexts.address} autoCapitalize="words" wraps />
  </>
);
