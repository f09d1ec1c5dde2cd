import { createRequire } from 'node:module';
import sharp from 'sharp';

/** Renders `text` as a scanner would deliver it, turned clockwise by `rotation` degrees. */
export async function buildScan(text: string, { rotation = 0 } = {}): Promise<Buffer> {
  const fontfile = createRequire(import.meta.url).resolve(
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  );
  const input = await sharp({ text: { text, font: 'Noto Sans SC 13', fontfile, dpi: 150, rgba: true } })
    .png()
    .toBuffer();
  const page = await buildBlankImage(1240, 1754)
    .composite([{ input, left: 120, top: 160 }])
    .png()
    .toBuffer();
  return sharp(page).rotate(rotation).jpeg({ quality: 90 }).toBuffer();
}

export function buildBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

/** A 12-megapixel photo whose detail survives resizing, taken in portrait, with a location. */
export async function buildPhoto(): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const detail = await sharp({ create: { width: 1000, height: 750, channels: 3, background: 'grey', noise } })
    .png()
    .toBuffer();
  return sharp(detail)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '33/1 52/1 0/1' } })
    .jpeg()
    .toBuffer();
}
