import type { ReactElement } from 'react';
import type { IconName } from './Icon';
import { IconLine } from './IconLine';
import { washes, type Tone } from './tones';

export const Callout = ({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement => (
  <IconLine icon={icon} text={text} colour={tone} className={`rounded-button px-3.5 py-3 ${washes[tone]}`} />
);
