// A closed page cannot be woken.
export const backgroundPlatform = 'web';
export const defineBackgroundTask = (): void => undefined;
export const scheduleBackgroundTask = async (): Promise<void> => undefined;
