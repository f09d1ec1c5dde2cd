import sharp from 'sharp';

/** Ten photos then download in under 1.5 MB. */
const MAX_OUTPUT_BYTES = 145_000;
const ENCODINGS = [
  { size: 1280, quality: 78 },
  { size: 1280, quality: 60 },
  { size: 1024, quality: 60 },
  { size: 800, quality: 50 },
  { size: 560, quality: 45 },
] as const;

/** Returns an upright JPEG without metadata, in the best encoding that fits `MAX_OUTPUT_BYTES`. */
export async function resizePhoto(bytes: Buffer): Promise<Buffer> {
  const photo = sharp(bytes, { autoOrient: true, failOn: 'truncated' }).flatten({ background: 'white' });
  let output = bytes;
  for (const { size, quality } of ENCODINGS) {
    output = await photo
      .clone()
      .resize(size, size, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality, mozjpeg: true })
      .toBuffer();
    if (output.length <= MAX_OUTPUT_BYTES) break;
  }
  return output;
}
