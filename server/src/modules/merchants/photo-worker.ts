import { readFile } from 'node:fs/promises';
import sharp, { type FailOnOptions, type Metadata, type Sharp } from 'sharp';

const LARGE_SIDE_PX = 1280;
const MAX_THUMB_BYTES = 30_000;
const THUMB_SIDE_PX = 640;

const MAX_MEGAPIXELS = 120;
/** For a kind of file that must be unpacked whole before it can be shrunk. A 16 MP photo fits. */
const MAX_UNPACKED_BYTES = 70e6;

// Told by their first bytes, so that no other kind of file ever reaches a decoder.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const JPEG_END = Buffer.from('ffd9', 'hex');

// No upload is read twice, so a cache would only hold on to memory.
sharp.cache(false);
// Orders come first.
sharp.concurrency(1);

export type PhotoFault = 'wrong_kind' | 'too_many_pixels' | 'damaged';

const within = (sidePx: number) =>
  ({ width: sidePx, height: sidePx, fit: 'inside', withoutEnlargement: true }) as const;

/** An ordinary JPEG or PNG is shrunk a few rows at a time, and needs next to no memory. */
function unpackedBytesPerPixel({
  format,
  isProgressive,
  channels,
  depth,
  chromaSubsampling,
}: Metadata) {
  if (format === 'webp') {
    return 4;
  }
  if (!isProgressive) {
    return 0;
  }
  if (format === 'jpeg') {
    return chromaSubsampling === '4:2:0' ? 3 : 2 * channels;
  }
  return depth === 'ushort' ? 2 * channels : channels;
}

function isTooLarge(picture: Metadata) {
  const pixels = picture.width * picture.height;
  return (
    pixels > MAX_MEGAPIXELS * 1e6 || pixels * unpackedBytesPerPixel(picture) > MAX_UNPACKED_BYTES
  );
}

const decode = (bytes: Buffer, failOn: FailOnOptions) =>
  sharp(bytes, { autoOrient: true, failOn })
    .resize(within(LARGE_SIDE_PX))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => null);

/** A busy picture compresses badly, so it shrinks until it is light enough. */
async function thumbOf(picture: Sharp, sidePx = THUMB_SIDE_PX): Promise<Buffer> {
  const thumb = await picture.resize(within(sidePx)).webp({ quality: 65, effort: 2 }).toBuffer();
  return thumb.length < MAX_THUMB_BYTES ? thumb : thumbOf(picture, Math.round(sidePx * 0.8));
}

/**
 * Upright WebP copies of a picture, given as its bytes or its file's path. They are made from bare
 * pixels, so no location or other metadata is left.
 */
export default async function convert(
  upload: Uint8Array | string,
): Promise<Record<'large' | 'thumb', Uint8Array> | PhotoFault> {
  const bytes = typeof upload === 'string' ? await readFile(upload) : Buffer.from(upload);
  if (!JPEG_PNG_OR_WEBP.test(bytes.toString('hex', 0, 12))) {
    return 'wrong_kind';
  }
  const header = await sharp(bytes, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header || isTooLarge(header)) {
    return header ? 'too_many_pixels' : 'damaged';
  }
  // Some phones' files draw a harmless warning, and some lack their two closing bytes. With those
  // added, only a warning tells a complete picture from one that was cut short.
  const decoded =
    (await decode(bytes, 'error')) ?? (await decode(Buffer.concat([bytes, JPEG_END]), 'warning'));
  if (!decoded) {
    return 'damaged';
  }
  const pixels = () => sharp(decoded.data, { raw: decoded.info });
  const [large, thumb] = await Promise.all([
    pixels().webp({ quality: 78, effort: 2 }).toBuffer(),
    thumbOf(pixels()),
  ]);
  return { large, thumb };
}
