import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { RemoteImage } from '@/lib/device/RemoteImage';
import { selectAreTextsComing } from '@/store/dashboard/selectors';
import { pictureLoaded } from '@/store/pictures/slice';
import type { RootState } from '@/store/types';
import { Icon, type IconName } from './Icon';
import { washes, type Tone } from './tones';

const shapes = {
  thumbnail: 'h-14 w-14 rounded-tile',
  photo: 'h-20 w-20 rounded-tile',
  cover: 'h-48 rounded-card',
  whole: 'aspect-[4/3] rounded-card',
};

type Props = {
  url: string | null | undefined;
  shape: keyof typeof shapes;
  icon: IconName;
  tone: Tone;
  /** Without one it is decoration. */
  label?: string;
  /** Keeps it off the disk. */
  isPrivate?: boolean;
};

// On a thin link a download would take the texts' share.
const selectMustWait = (state: RootState, url: string): boolean =>
  !state.pictures.loadedUrls.includes(url) && (state.pictures.isLaunching || selectAreTextsComing(state));

/** The placeholder lies underneath, so a slow, missing or broken picture moves nothing and holds nothing up. */
export function Picture({ url, shape, icon, tone, label, isPrivate }: Props): ReactElement {
  const dispatch = useAppDispatch();
  // One that failed is tried again when the connection is back.
  const attempt = useAppSelector((state) => `${state.appState.refetchCount} ${url}`);
  const [failedAttempt, setFailedAttempt] = useState<string>();
  // Once started it stays, so later checks neither hide it nor draw it again.
  const [hasStarted, setHasStarted] = useState(false);
  const mustWait = useAppSelector((state) => !hasStarted && !isPrivate && (!url || selectMustWait(state, url)));
  if (!mustWait && !hasStarted) setHasStarted(true);
  const meaning = label ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return (
    <View {...meaning} className={`items-center justify-center overflow-hidden ${shapes[shape]} ${washes[tone]}`}>
      <Icon name={icon} colour={tone} />
      {!!url && !mustWait && attempt !== failedAttempt && (
        <RemoteImage
          url={url}
          fit={shape === 'whole' ? 'contain' : 'cover'}
          isPrivate={isPrivate}
          onLoad={() => isPrivate || dispatch(pictureLoaded(url))}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
    </View>
  );
}
