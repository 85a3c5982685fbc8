import { openAsBlob } from 'node:fs';
import sharp, { type FailOnOptions, type Metadata, type Sharp } from 'sharp';

const LARGE_SIDE_PX = 1280;
const MAX_THUMB_BYTES = 30_000;
const THUMB_SIDE_PX = 640;

const MAX_MEGAPIXELS = 120;
/** The rows that are in memory at once grow with a picture's sides. Only a JPEG shrinks as it is read. */
const MAX_SIDE_PX = { jpeg: 20_000, other: 8192 };
/** For a kind of file that must be unpacked whole before it can be shrunk. A 12 MP photo fits. */
const MAX_UNPACKED_BYTES = 50e6;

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

/** An ordinary JPEG or PNG is shrunk a few rows at a time. */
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
    Math.max(picture.width, picture.height) >
      MAX_SIDE_PX[picture.format === 'jpeg' ? 'jpeg' : 'other'] ||
    pixels > MAX_MEGAPIXELS * 1e6 ||
    pixels * unpackedBytesPerPixel(picture) > MAX_UNPACKED_BYTES
  );
}

const bytesOf = async (blob: Blob) => Buffer.from(await blob.arrayBuffer());

const decode = (upload: Uint8Array | string, failOn: FailOnOptions) =>
  sharp(upload, { autoOrient: true, failOn })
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
  const file = typeof upload === 'string' ? await openAsBlob(upload) : new Blob([upload]);
  if (!JPEG_PNG_OR_WEBP.test((await bytesOf(file.slice(0, 12))).toString('hex'))) {
    return 'wrong_kind';
  }
  const header = await sharp(upload, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header || isTooLarge(header)) {
    return header ? 'too_many_pixels' : 'damaged';
  }
  // Some phones' files draw a harmless warning, and some lack their two closing bytes. With those
  // added, only a warning tells a complete picture from one that was cut short.
  const decoded =
    (await decode(upload, 'error')) ??
    (await decode(await bytesOf(new Blob([file, JPEG_END])), 'warning'));
  if (!decoded) {
    return 'damaged';
  }
  const pixels = () => sharp(decoded.data, { raw: decoded.info });
  return {
    large: await pixels().webp({ quality: 78, effort: 2 }).toBuffer(),
    thumb: await thumbOf(pixels()),
  };
}
