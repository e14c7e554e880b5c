// By hand, since the first use of Intl costs a launch more than drawing the dashboard does.
export const grouped = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const counted = (count: number, noun: string): string => `${grouped(count)} ${noun}${count === 1 ? '' : 's'}`;

export const shortCount = (count: number): string => (count > 99 ? '99+' : String(count));
