import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../platform/database/index.ts';
import type { CardNotice } from './card-mail.ts';
import type { FeeNotice } from './fee-mail.ts';

/** What a mail is to say: a kind and its values. */
export type NoticeContent = FeeNotice | CardNotice;

declare module '../../platform/database/index.ts' {
  interface Tables {
    notices: {
      id: Generated<number>;
      userId: string;
      content: NoticeContent;
      attempts: Generated<number>;
      sendAt: Date;
      expiresAt: Date;
    };
  }
}

export type NoticeRow = Selectable<Tables['notices']>;
