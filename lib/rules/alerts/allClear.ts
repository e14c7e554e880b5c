/** When she first saw that an alert was over. */
export type AllClear = { seenAt: number; isDismissed: boolean };
