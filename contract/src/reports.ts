import { z } from 'zod';
import { ById, IdInput, prose } from './fields.ts';
import { defineRoutes } from './route.ts';

export const REPORT_NOTE_MAX_LENGTH = 500;
export const MAX_REPORTS_A_DAY = 10;

export const ReportReason = z.enum(['offensive', 'misleading', 'unsafe', 'scam', 'other'], {
  // A wrong word gets the default message, which lists the right ones.
  error: ({ input }) => (input === undefined ? 'Choose a reason.' : undefined),
});
export type ReportReason = z.output<typeof ReportReason>;

/** As the customer chooses them, and as the operator reads them. */
export const REPORT_REASONS: Record<ReportReason, string> = {
  offensive: 'Offensive',
  misleading: 'Misleading',
  unsafe: 'Unsafe food',
  scam: 'Scam',
  other: 'Other',
};

/** The id in a photo's address, which may be whole and may ask for a size. */
export const photoIdIn = (photoUrl: string): string | undefined =>
  IdInput.safeParse(/\/photos\/([^/?]+)(\?.*)?$/.exec(photoUrl)?.[1]).data;

const NOT_A_PHOTO = 'Send the photoUrl of the stall or of one of its dishes.';

export const reportRoutes = defineRoutes({
  reportMerchant: {
    method: 'POST',
    path: '/merchants/:id/reports',
    summary: 'Reports a stall or one of its photos to the operator. A repeat changes nothing.',
    access: 'consumer',
    params: ById,
    body: z.object({
      reason: ReportReason,
      note: prose(REPORT_NOTE_MAX_LENGTH).optional(),
      /** Left out or empty for the stall itself. */
      photoUrl: z
        .string(NOT_A_PHOTO)
        .trim()
        .refine(url => !url || photoIdIn(url), NOT_A_PHOTO)
        .optional(),
    }),
  },
});
