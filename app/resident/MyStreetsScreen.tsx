import type { ReactElement } from 'react';
import { streetTexts } from '@/constants/texts/streets';
import { FormScreen } from '../navigation/FormScreen';

export const MyStreetsScreen = (): ReactElement => <FormScreen title={streetTexts.title}>{() => null}</FormScreen>;
