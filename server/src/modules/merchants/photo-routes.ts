import multipart from '@fastify/multipart';
import { ById, MAX_PHOTO_BYTES, routes } from '@vendor-wallet/contract';
import { errorCodes } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { readPhoto } from './photo-store.ts';
import { withUpload } from './photo-uploads.ts';
import { setMenuItemPhoto, setMerchantPhoto } from './photos.ts';

const PhotoQuery = z.object({ size: z.enum(['large', 'thumb']).default('large') });

/** A page of results shows 50 photos, and a whole crowd may share one address. */
const PHOTOS_PER_MINUTE = 12_000;

export async function servePhotos(api: Api, ctx: Context): Promise<void> {
  await api.fastify.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, parts: 5 },
  });
  // The plug-in lets a form into any route, where it would pass for an empty body.
  api.fastify.addHook('preValidation', (request, _reply, done) => {
    const isMisplaced = request.isMultipart() && !request.routeOptions.config.route?.upload;
    done(isMisplaced ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : undefined);
  });

  api.handle(
    routes.setMerchantPhoto,
    call => withUpload(ctx, call, path => setMerchantPhoto(ctx, call.actor, call.params.id, path)),
    { takesNoTurn: true },
  );
  api.handle(routes.removeMerchantPhoto, ({ actor, params }) =>
    setMerchantPhoto(ctx, actor, params.id, null),
  );
  api.handle(
    routes.setMenuItemPhoto,
    call => withUpload(ctx, call, path => setMenuItemPhoto(ctx, call.actor, call.params, path)),
    { takesNoTurn: true },
  );
  api.handle(routes.removeMenuItemPhoto, ({ actor, params }) =>
    setMenuItemPhoto(ctx, actor, params, null),
  );

  // Public, as an image element sends no token. A new photo gets a new id, so none ever goes stale.
  api.fastify.withTypeProvider<ZodTypeProvider>().get(
    '/photos/:id',
    {
      config: { requestsPerMinute: PHOTOS_PER_MINUTE },
      schema: { summary: 'A photo, as WebP', params: ById, querystring: PhotoQuery },
    },
    async ({ params, query }, reply) => {
      const photo = await readPhoto(ctx, params.id, query.size);
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(photo);
    },
  );
}
