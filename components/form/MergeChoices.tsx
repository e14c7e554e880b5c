import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { mergeTexts } from '@/constants/texts/merge';
import type { Merge } from '@/hooks/useMerge';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Caption } from '../ui/Caption';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** A field's name for people, and how to show a value that is not plain text. */
export type FieldView = { label: string; show?(value: unknown): string | ReactElement };

const sides = ['theirs', 'mine'] as const;

function Choice({ merge, name, view }: { merge: Merge; name: string; view: FieldView }): ReactElement {
  // Drawn again as she types, since "Yours" is what the field holds now.
  useWatch({ name });
  return (
    <Card divided>
      <View className="gap-0.5 bg-warning-wash p-3.5">
        <Text heading={2} colour="warning">
          {mergeTexts.bothChanged(view.label)}
        </Text>
        {!view.show && (
          <Text size="caption" colour="warning">
            {mergeTexts.help}
          </Text>
        )}
      </View>
      {sides.map((side) => {
        const value = merge.outcome(name, side);
        const shown = view.show ? view.show(value) : String(value);
        return (
          <View key={side} className="gap-2 p-3.5">
            <Caption text={mergeTexts.sides[side]} />
            {typeof shown === 'string' ? <Text selectable>{shown || mergeTexts.empty}</Text> : shown}
            <Button
              look="outline"
              label={mergeTexts.keepOf(mergeTexts.keep[side], view.label)}
              onPress={() => merge.choose(name, side)}
            />
          </View>
        );
      })}
    </Card>
  );
}

/** Goes just above a form's buttons: what another writer changed, and both versions where both did. */
export function MergeChoices({ merge, views }: { merge: Merge; views: Record<string, FieldView> }): ReactElement {
  const viewOf = (name: string): FieldView => views[name] ?? { label: name };
  return (
    <>
      {merge.taken.length > 0 && (
        <Callout icon="users" tone="info" text={mergeTexts.taken(merge.taken.map((name) => viewOf(name).label))} />
      )}
      {merge.conflicts.map((name) => (
        <Choice key={name} merge={merge} name={name} view={viewOf(name)} />
      ))}
    </>
  );
}
