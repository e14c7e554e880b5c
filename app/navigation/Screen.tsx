import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Page, type PageProps } from '@/components/ui/Page';
import { commonTexts } from '@/constants/texts/common';
import { isTab } from './routes';

/** A page with a way back, unless it is a tab's first. */
export function Screen(props: Omit<PageProps, 'leading'>): ReactElement {
  const navigation = useNavigation();
  const back = <Button look="round" icon="arrow-left" label={commonTexts.back} onPress={navigation.goBack} />;
  return <Page {...props} leading={!isTab(useRoute().name) && back} />;
}
