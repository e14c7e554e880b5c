import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { useBusy } from '@/hooks/useBusy';
import { useClock } from '@/hooks/useClock';
import { useIsLargeText } from '@/hooks/useLayout';
import type { Problem } from '@/lib/rules/freshness';
import { momentLabel } from '@/lib/rules/timeLabels';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touch } from './Touch';

export const problemIcons: Record<Problem, IconName> = {
  offline: 'wifi-off',
  unreachable: 'cloud-off',
  server: 'alert-circle',
  outdated: 'download',
  app: 'alert-circle',
  slow: 'clock',
};

type Props = { problem: Problem; checkedAt: number; onRetry: () => Promise<unknown> };

export function FreshnessBanner({ problem, checkedAt, onRetry }: Props): ReactElement {
  const when = useClock((now) => momentLabel(checkedAt, now));
  const [isBusy, run] = useBusy();
  const isLargeText = useIsLargeText();
  return (
    <View className={`rounded-button bg-warning-wash px-3.5 py-1 ${isLargeText ? '' : 'flex-row items-center gap-3'}`}>
      {!isLargeText && <Icon name={problemIcons[problem]} colour="warning" />}
      <View accessible aria-live="polite" className="shrink grow py-1">
        <Text size="caption" colour="warning" strong>
          {commonTexts.problems[problem]}
        </Text>
        <Text size="caption" colour="warning">
          {commonTexts.lastUpdated(when)}
        </Text>
      </View>
      <Touch label={commonTexts.retry} aria-busy={isBusy} onPress={() => run(onRetry)} className="justify-center">
        {isBusy ? (
          <Spinner />
        ) : (
          <Text size="caption" colour="warning" strong className="underline">
            {commonTexts.retry}
          </Text>
        )}
      </Touch>
    </View>
  );
}
