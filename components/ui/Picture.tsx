import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '@/hooks/useStore';
import { RemoteImage } from '@/lib/device/RemoteImage';
import { Icon, type IconName } from './Icon';
import { washes, type Tone } from './tones';

const shapes = {
  thumbnail: 'h-14 w-14 rounded-tile',
  photo: 'h-20 w-20 rounded-tile',
  cover: 'h-48 rounded-card',
  whole: 'aspect-[4/3] rounded-card',
};

export type PictureProps = {
  url: string | null | undefined;
  shape: keyof typeof shapes;
  icon: IconName;
  tone: Tone;
  /** Without one it is decoration. */
  label?: string;
  /** Keeps it off the disk. */
  isPrivate?: boolean;
  onLoad?: () => void;
};

/** The placeholder lies underneath, so a slow, missing or broken picture moves nothing and holds nothing up. */
export function Picture({ url, shape, icon, tone, label, isPrivate, onLoad }: PictureProps): ReactElement {
  // One that failed is tried again when the connection is back.
  const attempt = useAppSelector((state) => `${state.appState.refetchCount} ${url}`);
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const meaning = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <View {...meaning} className={`items-center justify-center overflow-hidden ${shapes[shape]} ${washes[tone]}`}>
      <Icon name={icon} colour={tone} />
      {!!url && attempt !== failedAttempt && (
        <RemoteImage
          url={url}
          fit={shape === 'whole' ? 'contain' : 'cover'}
          isPrivate={isPrivate}
          onLoad={onLoad}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
    </View>
  );
}
