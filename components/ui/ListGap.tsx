import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonTexts } from '@/constants/texts/common';
import { Button } from './Button';
import { Text } from './Text';

type Props = {
  hasRowsBelow: boolean;
  /** Given when only the next page failed. Otherwise the banner above the list has the Retry. */
  onRetry?: () => void;
};

/** Marks the row of a list after which some may be missing. */
export const ListGap = ({ hasRowsBelow, onRetry }: Props): ReactElement => (
  <View
    className={`items-center gap-2 rounded-card border border-dashed border-line p-4 ${hasRowsBelow ? 'mb-2' : ''}`}
  >
    {onRetry && (
      <Text strong className="text-center">
        {commonTexts.couldNotLoadMore}
      </Text>
    )}
    {(hasRowsBelow || !onRetry) && (
      <Text size="caption" colour="muted" className="text-center">
        {hasRowsBelow ? commonTexts.listHasGap : commonTexts.listEndsEarly}
      </Text>
    )}
    {onRetry && <Button look="outline" label={commonTexts.retry} onPress={onRetry} />}
  </View>
);
