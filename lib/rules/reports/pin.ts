import { pinTexts } from '@/constants/texts/reports';

export type Position = { lat: number; lng: number };
/** In metres. */
export type Offset = { north: number; east: number };
export type Origin = { position: Position; kind: 'device' | 'saved' };

export const STILL: Offset = { north: 0, east: 0 };
export const PIN_REACH = 100;
const METRES_PER_DEGREE = 111_320;

const clamped = (value: number, limit: number): number => Math.max(-limit, Math.min(limit, value));

export const shifted = (offset: Offset, by: Offset): Offset => ({
  north: clamped(Math.round(offset.north + by.north), PIN_REACH),
  east: clamped(Math.round(offset.east + by.east), PIN_REACH),
});

/** Flat-earth arithmetic, which is good to a metre within the pin's reach. */
export function positionAt({ lat, lng }: Position, { north, east }: Offset): Position {
  const movedLng = lng + east / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat: clamped(lat + north / METRES_PER_DEGREE, 90), lng: movedLng - 360 * Math.round(movedLng / 360) };
}

export function offsetLabel({ north, east }: Offset, from: Origin['kind']): string {
  const { metres, directions } = pinTexts;
  const legs = [
    north !== 0 && `${metres(Math.abs(north))} ${north > 0 ? directions.north : directions.south}`,
    east !== 0 && `${metres(Math.abs(east))} ${east > 0 ? directions.east : directions.west}`,
  ].filter((leg) => leg !== false);
  return legs.length > 0 ? pinTexts.away[from](legs) : pinTexts.at[from];
}
