import sharp from 'sharp';

const PIXELS_PER_UNIT = 8;
/** A smaller offset is not visible, and may be deliberate. */
const MIN_OFFSET = 1.5;

/** Returns the SVG `body`, moved to the vertical centre. Many emoji rest on the bottom of their view box. */
export async function centreArtwork(body: string, viewBoxSize: number): Promise<string> {
  const pixelSize = viewBoxSize * PIXELS_PER_UNIT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${body}</svg>`;
  const alphas = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const firstRow = Math.floor(alphas.findIndex((alpha) => alpha > 0) / pixelSize);
  const lastRow = Math.floor(alphas.findLastIndex((alpha) => alpha > 0) / pixelSize);
  const offset = (pixelSize - 1 - lastRow - firstRow) / 2 / PIXELS_PER_UNIT;
  return Math.abs(offset) < MIN_OFFSET
    ? body
    : `<g transform="translate(0 ${offset.toFixed(1)})">${body}</g>`;
}
