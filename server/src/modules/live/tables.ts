export {};

declare module '../../platform/database/index.ts' {
  interface Tables {
    presence: { userId: string; expiresAt: Date };
    listening: { notedAt: Date | null };
  }
}
