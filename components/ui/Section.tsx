import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch, type Action } from './Touch';

type Props = PropsWithChildren<{ title: string; all?: Action & { label: string } }>;

export const Section = ({ title, all, children }: Props): ReactElement => (
  <View className="gap-2">
    <View className={`section-header ${all ? '-mb-2 -mt-3' : ''}`}>
      <Text heading={2} size="caption" colour="muted" className="shrink uppercase tracking-[0.5px]">
        {title}
      </Text>
      {all && (
        <Touch {...all} className="flex-row items-center justify-end gap-1">
          <Text size="caption" colour="brand" strong>
            {all.label}
          </Text>
          {!!all.link && <Icon name="chevron-right" size="small" colour="brand" />}
        </Touch>
      )}
    </View>
    {children}
  </View>
);
