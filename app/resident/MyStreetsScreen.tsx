import type { ReactElement } from 'react';
import { AddStreets } from '@/components/streets/AddStreets';
import { StreetList } from '@/components/streets/StreetList';
import { Placeholder } from '@/components/ui/Placeholder';
import { Text } from '@/components/ui/Text';
import { streetTexts } from '@/constants/texts/streets';
import { useAppSelector } from '@/hooks/useStore';
import { isRestored } from '@/store/core/persistence';
import { selectStreets } from '@/store/streets/slice';
import { FormScreen } from '../navigation/FormScreen';

export function MyStreetsScreen(): ReactElement {
  // A street added before the saved ones are read would replace them.
  const streets = useAppSelector((state) => isRestored(state.streets) && selectStreets(state));
  return (
    <FormScreen title={streetTexts.title}>
      {() =>
        streets ? (
          <>
            <Text>{streetTexts.purpose}</Text>
            <AddStreets streets={streets} />
            <StreetList streets={streets} />
          </>
        ) : (
          <Placeholder />
        )
      }
    </FormScreen>
  );
}
