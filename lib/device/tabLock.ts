/** A phone runs one copy of the app. */
export const acrossTabs = <Result>(_name: string, work: () => Promise<Result>): Promise<Result> => work();
