export const PastOrdersButton = (_: object) => null;
