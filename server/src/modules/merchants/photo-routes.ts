import multipart from '@fastify/multipart';
import { ById, MAX_PHOTO_BYTES, routes } from '@vendor-wallet/contract';
import { errorCodes, type FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { MAX_BODY_BYTES } from '../../platform/http/json-body.ts';
import { badPhoto } from './photo-copies.ts';
import { readPhoto } from './photo-store.ts';
import { setMenuItemPhoto, setMerchantPhoto } from './photos.ts';

const PhotoQuery = z.object({ size: z.enum(['large', 'thumb']).default('large') });

const tooLarge = () => badPhoto(`Choose a photo of at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`, 413);

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  // The form around the file gets the room of an ordinary body.
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_BODY_BYTES) {
    throw tooLarge();
  }
  const upload = await request
    .file()
    .then(part => part?.toBuffer())
    .catch(error => {
      if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
        throw tooLarge();
      }
    });
  if (!upload) {
    throw badPhoto('Send the photo as the one file of a multipart form.');
  }
  return upload;
}

export async function servePhotos(api: Api, ctx: Context): Promise<void> {
  await api.fastify.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, parts: 5 } });
  // The plug-in lets a form into any route, where it would pass for an empty body.
  api.fastify.addHook('preValidation', (request, _reply, done) => {
    const isMisplaced = request.isMultipart() && !request.routeOptions.config.route?.upload;
    done(isMisplaced ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : undefined);
  });

  api.handle(routes.setMerchantPhoto, async ({ actor, params, request }) =>
    setMerchantPhoto(ctx, actor, params.id, await uploadOf(request)),
  );
  api.handle(routes.removeMerchantPhoto, ({ actor, params }) =>
    setMerchantPhoto(ctx, actor, params.id, null),
  );
  api.handle(routes.setMenuItemPhoto, async ({ actor, params, request }) =>
    setMenuItemPhoto(ctx, actor, params, await uploadOf(request)),
  );
  api.handle(routes.removeMenuItemPhoto, ({ actor, params }) =>
    setMenuItemPhoto(ctx, actor, params, null),
  );

  // Public, as an image element sends no token. A new photo gets a new id, so none ever goes stale.
  api.fastify
    .withTypeProvider<ZodTypeProvider>()
    .get(
      '/photos/:id',
      { schema: { summary: 'A photo, as WebP', params: ById, querystring: PhotoQuery } },
      async ({ params, query }, reply) => {
        const photo = await readPhoto(ctx, params.id, query.size);
        return reply
          .type('image/webp')
          .header('cache-control', 'public, max-age=31536000, immutable')
          .send(photo);
      },
    );
}
