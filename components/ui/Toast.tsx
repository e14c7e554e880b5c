import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@/constants/durations';
import { commonTexts } from '@/constants/texts/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { spoken } from '@/lib/rules/phrases';
import { linkRequested } from '@/store/core/pendingLink';
import { toastClosed } from '@/store/toasts/slice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { washes } from './tones';
import { Touch } from './Touch';

const icons = { good: 'check-circle', warning: 'alert-circle', critical: 'alert-triangle', info: 'bell' } as const;

export function Toast(): ReactElement | null {
  const dispatch = useAppDispatch();
  const toast = useAppSelector((state) => state.toasts[0]);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    announce(spoken(toast.title, toast.text));
    const timer = setTimeout(() => dispatch(toastClosed()), (toast.tone === 'good' ? 3 : 10) * SECOND);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  const { title, text, tone, link } = toast;

  function follow(): void {
    dispatch(toastClosed());
    if (link) dispatch(linkRequested(link));
  }

  return (
    <View
      role="status"
      aria-live="off"
      className="absolute w-full max-w-page self-center px-3"
      style={{ top: top + 8 }}
    >
      <View className={`flex-row items-center rounded-card border border-line pr-1 ${washes[tone]}`}>
        <Touch label={spoken(title, text)} onPress={follow} className="flex-1 flex-row items-center gap-3 p-3.5">
          <Icon name={icons[tone]} colour={tone} />
          <View className="flex-1">
            {!!title && (
              <Text strong colour={tone}>
                {title}
              </Text>
            )}
            <Text colour={tone}>{text}</Text>
          </View>
        </Touch>
        <Button look="bare" icon="x" label={commonTexts.dismiss} onPress={() => dispatch(toastClosed())} />
      </View>
    </View>
  );
}
