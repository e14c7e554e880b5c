import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { photoTexts } from '@/constants/texts/photos';
import { useKeptPhotoUrl } from '@/lib/device/photoFiles';
import { photoName } from '@/lib/rules/reports/report';
import { Photo } from './Photo';
import { StoredPhoto } from './StoredPhoto';

const KeptPhoto = ({ name, label }: { name: string; label: string }): ReactElement => (
  <Photo url={useKeptPhotoUrl(name)} label={label} />
);

type Props = {
  names: string[];
  /** The keys of those that are in Storage. The others are on the phone. */
  storedKeys?: string[];
  renderBelow?: (name: string, label: string) => ReactNode;
};

export function ReportPhotos({ names, storedKeys, renderBelow }: Props): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {names.map((name, index) => {
        const label = photoTexts.numbered(index);
        const key = storedKeys?.find((stored) => photoName(stored) === name);
        return (
          <View key={`${index} ${name}`} className="items-center">
            {key ? <StoredPhoto photoKey={key} label={label} /> : <KeptPhoto name={name} label={label} />}
            {renderBelow?.(name, label)}
          </View>
        );
      })}
    </View>
  );
}
