import type { ReactElement } from 'react';
import { View } from 'react-native';
import { streetTexts } from '@/constants/texts/streets';
import { useCollection } from '@/hooks/useCollection';
import { useAppDispatch } from '@/hooks/useStore';
import { namesOwnStreet } from '@/lib/rules/streets/matching';
import { MOST_STREETS } from '@/lib/rules/streets/typedStreets';
import { alerts } from '@/store/alerts/slice';
import { streetRemoved } from '@/store/streets/slice';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Fact } from '../ui/Fact';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function StreetRow({ name }: { name: string }): ReactElement {
  const dispatch = useAppDispatch();
  const count = useCollection(
    alerts,
    (saved) => saved.filter(({ status, area }) => status !== 'resolved' && namesOwnStreet(area, [name])).length,
  );
  return (
    <View className="flex-row items-center py-1.5 pl-3.5 pr-1">
      <View className="flex-1">
        <Text strong>{name}</Text>
        {/* Never "no alerts": one for the whole town names no street. */}
        <Caption text={count > 0 && streetTexts.namedIn(count)} />
      </View>
      <Button look="bare" icon="x" label={streetTexts.remove(name)} onPress={() => dispatch(streetRemoved(name))} />
    </View>
  );
}

export const StreetList = ({ streets }: { streets: string[] }): ReactElement => (
  <Section title={streetTexts.list(streets.length, MOST_STREETS)}>
    <Card divided>
      {streets.length === 0 && <Fact icon="map-pin" text={streetTexts.none} />}
      {streets.map((name) => (
        <StreetRow key={name} name={name} />
      ))}
    </Card>
  </Section>
);
