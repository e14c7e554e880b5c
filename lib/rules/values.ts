import * as v from 'valibot';

/** Milliseconds since 1970: ISO text from the server, a number once stored. */
export const instant = v.union([v.number(), v.pipe(v.string(), v.transform(Date.parse), v.number())]);

/** The server's fingerprint of a summary. Empty in what an earlier release saved. */
export const digest = v.optional(v.string(), '');

export const isId = (text: string): boolean => v.UUID_REGEX.test(text);

export type Identified = { id: string };
