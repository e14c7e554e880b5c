import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

/** With `divided`, each child is a row under a hairline. */
export function Card({
  children,
  divided,
  className = '',
}: PropsWithChildren<{ divided?: boolean; className?: string }>): ReactElement {
  return (
    <View className={`card ${className}`}>
      {divided
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, index) => (
              <Fragment key={row.key}>
                {index > 0 && <View className="divider" />}
                {row}
              </Fragment>
            ))
        : children}
    </View>
  );
}
