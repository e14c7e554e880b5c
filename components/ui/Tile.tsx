import type { ReactElement } from 'react';
import { Glyph, type IconName } from './Icon';
import { fillOf, textColours, type Fill } from './tones';

const shapes = { small: 'tile-small', row: 'tile-row', round: 'tile-round', hero: 'tile-hero' };

type Props = { icon: IconName; fill: Fill; shape?: keyof typeof shapes };

export function Tile({ icon, fill, shape = 'row' }: Props): ReactElement {
  const { background, colour } = fillOf(fill);
  return <Glyph name={icon} className={`${shapes[shape]} ${background} ${textColours[colour]}`} />;
}
