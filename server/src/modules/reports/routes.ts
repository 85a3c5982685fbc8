import { photoIdIn, routes } from '@vendor-wallet/contract';
import type { Module } from '../../platform/module.ts';
import { photoUrlOf } from '../merchants/index.ts';
import { reportMerchant } from './report.ts';

export const reportsModule: Module = (api, ctx) => {
  api.handle(routes.reportMerchant, ({ actor, params, body }) => {
    const photoId = photoIdIn(body.photoUrl ?? '') ?? null;
    // The operator will open this address, so no part of it is the sender's to choose.
    const origin = ctx.settings.publicUrl ?? api.localUrl();
    return reportMerchant(ctx, {
      reporterId: actor.userId,
      merchantId: params.id,
      reason: body.reason,
      note: body.note || null,
      photoId,
      photoUrl: photoId && origin + photoUrlOf(photoId),
    });
  });
  return {};
};
