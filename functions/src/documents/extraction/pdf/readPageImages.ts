import sharp, { type Sharp } from 'sharp';
import { getResolvedPDFJS } from 'unpdf';
import type { PdfPage } from './openPdf';

/** A smaller image is a logo or a pictogram, not a scanned page. */
const MIN_SCAN_PIXELS = 250_000;

interface DecodedImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** Office scanners save black-and-white pages with one bit a pixel and rows padded to whole bytes. */
function unpackBits({ data, width, height }: DecodedImage): Uint8Array {
  const rowLength = Math.ceil(width / 8);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = data[y * rowLength + (x >> 3)]! & (0x80 >> (x & 7)) ? 255 : 0;
    }
  }
  return pixels;
}

function createImage(image: DecodedImage): Sharp {
  const { data, width, height } = image;
  const channels = data.length / (width * height);
  if (channels === 3 || channels === 4) return sharp(data, { raw: { width, height, channels } });
  return sharp(unpackBits(image), { raw: { width, height, channels: 1 } });
}

/** Returns the images on `page` that are large enough to be scans. */
export async function readPageImages(page: PdfPage): Promise<Sharp[]> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const objectIds = fnArray.flatMap((operator, index): unknown[] => {
    if (operator === OPS.paintImageXObject) return [argsArray[index][0]];
    return operator === OPS.paintImageMaskXObject ? [argsArray[index][0].data] : [];
  });

  const images: Sharp[] = [];
  for (const objectId of new Set(objectIds)) {
    if (typeof objectId !== 'string') continue;
    const objects = objectId.startsWith('g_') ? page.commonObjs : page.objs;
    const image = await new Promise<DecodedImage | null>((resolve) => objects.get(objectId, resolve));
    if (image?.data && image.width * image.height >= MIN_SCAN_PIXELS) images.push(createImage(image));
  }
  return images;
}
