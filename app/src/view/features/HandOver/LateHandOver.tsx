export const LateHandOver = () => null;
