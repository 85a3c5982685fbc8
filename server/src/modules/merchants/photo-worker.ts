import sharp, { type Sharp } from 'sharp';

const LARGE_SIDE_PX = 1280;
const MAX_THUMB_BYTES = 30_000;
const THUMB_SIDE_PX = 640;

// No upload is read twice, so a cache would only hold on to memory.
sharp.cache(false);

const within = (sidePx: number) =>
  ({ width: sidePx, height: sidePx, fit: 'inside', withoutEnlargement: true }) as const;

/** A busy picture compresses badly, so it shrinks until it is light enough. */
async function thumbOf(picture: Sharp, sidePx = THUMB_SIDE_PX): Promise<Buffer> {
  const thumb = await picture.resize(within(sidePx)).webp({ quality: 65, effort: 2 }).toBuffer();
  return thumb.length < MAX_THUMB_BYTES ? thumb : thumbOf(picture, Math.round(sidePx * 0.8));
}

/**
 * Upright WebP copies, or null if the upload cannot be read. They are made from bare pixels, so no
 * location or other metadata is left.
 */
export default async function convert({
  upload,
  maxPixels,
}: {
  upload: Buffer;
  maxPixels: number;
}): Promise<Record<'large' | 'thumb', Uint8Array> | null> {
  const decoded = await sharp(upload, {
    autoOrient: true,
    // Some phone cameras write files that draw a harmless warning.
    failOn: 'error',
    limitInputPixels: maxPixels,
  })
    .resize(within(LARGE_SIDE_PX))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);
  if (!decoded) {
    return null;
  }
  const pixels = () => sharp(decoded.data, { raw: decoded.info });
  const [large, thumb] = await Promise.all([
    pixels().webp({ quality: 78, effort: 2 }).toBuffer(),
    thumbOf(pixels()),
  ]);
  return { large, thumb };
}
