export const TakeOffBanner = () => null;
