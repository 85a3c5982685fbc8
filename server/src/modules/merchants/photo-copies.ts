import type { Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal.ts';

const MAX_MEGAPIXELS = 120;
const LARGE_SIDE_PX = 1280;
const MAX_THUMB_BYTES = 30_000;
const THUMB_SIDE_PX = 640;

// Told by their first bytes, so that no other kind of file ever reaches a decoder.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

export const badPhoto = (message: string, status = 400) =>
  new Refusal('invalid_request', message, { status, errors: [{ field: 'photo', message }] });

const within = (sidePx: number) =>
  ({ width: sidePx, height: sidePx, fit: 'inside', withoutEnlargement: true }) as const;

/** A busy picture compresses badly, so it shrinks until it is light enough. */
async function thumbOf(picture: Sharp, sidePx = THUMB_SIDE_PX): Promise<Buffer> {
  const thumb = await picture.resize(within(sidePx)).webp({ quality: 65, effort: 2 }).toBuffer();
  return thumb.length < MAX_THUMB_BYTES ? thumb : thumbOf(picture, Math.round(sidePx * 0.8));
}

/** Upright WebP copies. They are made from bare pixels, so no location or other metadata is left. */
export async function copiesOf(upload: Buffer): Promise<{ large: Buffer; thumb: Buffer }> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString('hex', 0, 12))) {
    throw badPhoto('Choose a JPEG, PNG or WebP photo.', 415);
  }
  const { default: sharp } = await import('sharp');
  // No upload is read twice, so a cache would only hold on to memory.
  sharp.cache(false);
  const { data, info } = await sharp(upload, {
    autoOrient: true,
    // Some phone cameras write files that draw a harmless warning.
    failOn: 'error',
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  })
    .resize(within(LARGE_SIDE_PX))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw badPhoto(`This photo is damaged or over ${MAX_MEGAPIXELS} megapixels. Choose another.`);
    });
  const pixels = () => sharp(data, { raw: info });
  const [large, thumb] = await Promise.all([
    pixels().webp({ quality: 78, effort: 2 }).toBuffer(),
    thumbOf(pixels()),
  ]);
  return { large, thumb };
}
