import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { pinTexts } from '@/constants/texts/reports';
import { useIsLocked } from '@/hooks/useFormScreen';
import { offsetLabel, PIN_REACH, shifted, STILL, type Offset, type Origin } from '@/lib/rules/reports/pin';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

// One point on the screen is one metre on the ground.
const CELL = 25;
const NUDGE = 5;
const HEIGHT = 2 * (PIN_REACH + CELL);
const LINES = Array.from({ length: 25 }, (_, index) => (index - 12) * CELL);

const nudges = [
  { direction: 'west', icon: 'arrow-left', by: { ...STILL, east: -NUDGE } },
  { direction: 'north', icon: 'arrow-up', by: { ...STILL, north: NUDGE } },
  { direction: 'south', icon: 'arrow-down', by: { ...STILL, north: -NUDGE } },
  { direction: 'east', icon: 'arrow-right', by: { ...STILL, east: NUDGE } },
] as const;

const grid = (
  <>
    {LINES.map((shift) => (
      <View
        key={`x${shift}`}
        className="absolute h-full w-[1px] bg-line"
        style={{ transform: [{ translateX: shift }] }}
      />
    ))}
    {LINES.map((shift) => (
      <View
        key={`y${shift}`}
        className="absolute h-[1px] w-full bg-line"
        style={{ transform: [{ translateY: shift }] }}
      />
    ))}
    <View className="absolute h-3 w-3 rounded-full bg-brand" />
    <View className="absolute right-2 top-2 items-center">
      <Icon name="navigation-2" size="small" />
      <Text size="pill" strong>
        {pinTexts.north}
      </Text>
    </View>
    <View className="absolute bottom-2 left-3 flex-row items-center gap-1.5">
      <View className="h-0.5 bg-ink" style={{ width: CELL }} />
      <Text size="pill">{pinTexts.metres(CELL)}</Text>
    </View>
  </>
);

type Props = { from: Origin['kind']; offset: Offset; onMove: (offset: Offset) => void };

/** Needs a `GestureHandlerRootView` above the page's scroll view: a gesture wins only against views below that root. */
export function PinPad({ from, offset, onMove }: Props): ReactElement {
  const isLocked = useIsLocked();
  const [dragStart, setDragStart] = useState(STILL);

  const drag = usePanGesture({
    testID: 'pin',
    disableReanimated: true,
    enabled: !isLocked,
    // Takes the touch at once, before the page can start to scroll.
    minDistance: 0,
    onBegin: () => setDragStart(offset),
    onUpdate: ({ translationX, translationY }) =>
      onMove(shifted(dragStart, { east: translationX, north: -translationY })),
  });

  return (
    <>
      <View
        aria-hidden
        style={{ height: HEIGHT }}
        className="items-center justify-center overflow-hidden rounded-card bg-field"
      >
        {grid}
        <GestureDetector gesture={drag}>
          <View testID="pin" style={{ left: offset.east, top: -offset.north }}>
            <Tile icon="map-pin" fill="alarm" shape="round" />
          </View>
        </GestureDetector>
      </View>
      <Text aria-live="polite" className="text-center">
        {offsetLabel(offset, from)}
      </Text>
      <View className="flex-row justify-center gap-2">
        {nudges.map(({ direction, icon, by }) => (
          <Button
            key={direction}
            look="round"
            icon={icon}
            label={pinTexts.nudge(pinTexts.metres(NUDGE), pinTexts.directions[direction])}
            onPress={() => onMove(shifted(offset, by))}
          />
        ))}
      </View>
    </>
  );
}
