import sharp from 'sharp';
import type { PageRules, Rule } from '../layout/geometry';

/** In points; longer than any stroke of a letter in body text or a heading. */
const MIN_RULE_LENGTH = 28;
/** In pixels: how far to each side of a border the background is sampled, and the break that a crossing makes. */
const BACKGROUND_DISTANCE = 5;
const MAX_BREAK = 5;
/** A hairline border is light grey, so it is found by its contrast with the background and not by a threshold. */
const MIN_CONTRAST = 25;

type PixelReader = (line: number, offset: number) => number;

function isOnRule(getPixel: PixelReader, line: number, offset: number): boolean {
  // The next line counts too, because a scanned border drifts by a pixel.
  const foreground = Math.min(getPixel(line, offset), getPixel(line + 1, offset));
  const background = Math.min(
    getPixel(line - BACKGROUND_DISTANCE, offset),
    getPixel(line + BACKGROUND_DISTANCE, offset),
  );
  return background - foreground >= MIN_CONTRAST;
}

function findRules(
  lineCount: number,
  lineLength: number,
  pointsPerPixel: number,
  getPixel: PixelReader,
): Rule[] {
  const rules: Rule[] = [];
  for (let line = BACKGROUND_DISTANCE; line < lineCount - BACKGROUND_DISTANCE; line++) {
    let start = 0;
    let end = 0;
    for (let offset = 0; offset <= lineLength; offset++) {
      if (offset < lineLength && !isOnRule(getPixel, line, offset)) continue;
      if (offset === lineLength || offset - end > MAX_BREAK) {
        if ((end - start) * pointsPerPixel >= MIN_RULE_LENGTH) {
          rules.push({
            position: line * pointsPerPixel,
            start: start * pointsPerPixel,
            end: end * pointsPerPixel,
          });
        }
        start = offset;
      }
      end = offset;
    }
  }
  return rules;
}

/** Finds table borders in a deskewed image. */
export async function findRasterRules(image: Buffer, pointsPerPixel: number): Promise<PageRules> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const getPixel = (x: number, y: number) => data[y * info.width + x]!;
  return {
    horizontal: findRules(info.height, info.width, pointsPerPixel, (y, x) => getPixel(x, y)),
    vertical: findRules(info.width, info.height, pointsPerPixel, getPixel),
  };
}
