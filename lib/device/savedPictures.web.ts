/** A browser does not say what its cache holds. */
export const isPictureSaved = async (): Promise<boolean> => false;
