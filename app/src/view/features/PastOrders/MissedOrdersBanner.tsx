export const MissedOrdersBanner = (_: object) => null;
