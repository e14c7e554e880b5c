import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** With `divided`, each child is a row under a hairline. */
export function Card({
  children,
  divided,
  className = '',
}: PropsWithChildren<{ divided?: boolean; className?: string }>): ReactElement {
  return (
    <View className={`overflow-hidden rounded-card border border-line bg-card ${className}`}>
      {divided
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <View key={row.key} className={index > 0 ? 'border-t border-line' : 'border-line'}>
                {row}
              </View>
            ))
        : children}
    </View>
  );
}
