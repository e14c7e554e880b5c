import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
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
              <Fragment key={row.key}>
                {index > 0 && <View className="border-t border-line" />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
}
