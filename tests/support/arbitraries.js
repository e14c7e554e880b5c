import fc from 'fast-check';

/** Wednesday evening, in the zone that the tests run in. */
export const NOW = Date.parse('2027-01-06T18:05');
export const HOUR = 3_600_000;

/** In whole hours, so that ties are common. */
export const nearNow = (hours) => fc.integer({ min: -hours, max: hours }).map((offset) => NOW + offset * HOUR);

export const listOf = (fields) =>
  fc.uniqueArray(fc.record({ id: fc.uuid(), ...fields }), { selector: ({ id }) => id, maxLength: 25, size: 'max' });
