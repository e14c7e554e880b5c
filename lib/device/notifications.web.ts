// In a browser the app shows its own banner, which needs no permission and handles its own taps.
export const bannerRefusal = async (): Promise<null> => null;
export const askToShowBanners = async (): Promise<boolean> => true;
export const showSystemBanner = async (): Promise<boolean> => false;
export const rewordSystemBanners = async (): Promise<void> => undefined;
export const watchBannerTaps = (): (() => void) => () => undefined;
export const openBannerSettings = async (): Promise<void> => undefined;
export const removeSystemBanner = async (): Promise<void> => undefined;
export const clearBanners = async (): Promise<void> => undefined;
