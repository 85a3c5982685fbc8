import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { NoticeContent } from './kinds.ts';

declare module '../../platform/database/index.ts' {
  interface Tables {
    notices: {
      id: Generated<number>;
      userId: string;
      content: NoticeContent;
      urgent: Generated<boolean>;
      attempts: Generated<number>;
      sendAt: Date;
      expiresAt: Date;
    };
  }
}

export type NoticeRow = Selectable<Tables['notices']>;
