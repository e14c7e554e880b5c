import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '@/constants/durations';
import { commonTexts } from '@/constants/texts/common';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { announce } from '@/lib/device/announce';
import { spoken } from '@/lib/rules/phrases';
import { linkRequested } from '@/store/core/pendingLink';
import { selectVisibleToasts, toastClosed, type ToastMessage } from '@/store/toasts/slice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { washes } from './tones';
import { Touch } from './Touch';

const icons = { good: 'check-circle', warning: 'alert-circle', critical: 'alert-triangle', info: 'bell' } as const;

function ToastCard({ toast }: { toast: ToastMessage }): ReactElement {
  const dispatch = useAppDispatch();
  const isInForeground = useAppSelector((state) => state.appState.isInForeground);
  const { title, subtitle, text, tone, link } = toast;
  const label = spoken(title, subtitle, text);

  useEffect(() => {
    if (!isInForeground) return;
    announce(label);
    const seconds = toast.tone === 'good' && !toast.link ? 3 : 10;
    const timer = setTimeout(() => dispatch(toastClosed(toast.link)), seconds * SECOND);
    return () => clearTimeout(timer);
  }, [dispatch, toast, label, isInForeground]);

  function follow(): void {
    dispatch(toastClosed(link));
    if (link) dispatch(linkRequested(link));
  }

  return (
    <View className={`flex-row items-center rounded-card border border-line pr-1 ${washes[tone]}`}>
      <Touch label={label} onPress={follow} className="flex-1 flex-row items-center gap-3 p-3.5">
        <Icon name={icons[tone]} colour={tone} />
        <View className="flex-1">
          {!!title && (
            <Text strong colour={tone} numberOfLines={2}>
              {title}
            </Text>
          )}
          {/* News is clipped, since a tap opens all of it. */}
          <Text colour={tone} numberOfLines={link ? 2 : undefined}>
            {text}
          </Text>
        </View>
      </Touch>
      <Button look="bare" icon="x" label={commonTexts.dismiss} onPress={() => dispatch(toastClosed(link))} />
    </View>
  );
}

export function Toast(): ReactElement | null {
  const toasts = useAppSelector(selectVisibleToasts);
  const { top } = useSafeAreaInsets();
  if (toasts.length === 0) return null;

  return (
    <View
      role="status"
      aria-live="off"
      className="absolute w-full max-w-page gap-2 self-center px-3"
      style={{ top: top + 8 }}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.link ?? 'feedback'} toast={toast} />
      ))}
    </View>
  );
}
