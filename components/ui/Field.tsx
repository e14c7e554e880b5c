import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useErrorPlace } from '@/hooks/useFormScreen';
import { announce } from '@/lib/device/announce';
import { spoken } from '@/lib/rules/phrases';
import { Caption } from './Caption';
import { IconLine } from './IconLine';
import { Text } from './Text';

export function ErrorLine({ text, about }: { text: string; about?: string }): ReactElement {
  useEffect(() => announce(spoken(about, text)), [about, text]);
  return <IconLine icon="alert-circle" text={text} colour="critical" />;
}

type Props = PropsWithChildren<{ label: string; help?: string; error?: string }>;

export const Field = ({ label, help, error, children }: Props): ReactElement => (
  <View ref={useErrorPlace(!!error)} collapsable={false} className="gap-1.5">
    <Text strong>{label}</Text>
    <Caption text={help} className="-mt-1" />
    {children}
    {!!error && <ErrorLine text={error} about={label} />}
  </View>
);
