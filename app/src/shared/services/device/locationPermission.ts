/** iOS and browsers ask by themselves when a position is wanted. Android has its own twin. */
export const mayLocate = async (): Promise<boolean> => true;
