import sharp from 'sharp';
import type { PageRules, Rule } from '../layout/geometry';

/** In points; longer than any stroke of a letter in body text or a heading. */
const MIN_RULE_LENGTH = 28;

function findDarkRuns(
  lineCount: number,
  lineLength: number,
  pointsPerPixel: number,
  isDark: (line: number, offset: number) => boolean,
): Rule[] {
  const rules: Rule[] = [];
  for (let line = 1; line < lineCount - 1; line++) {
    let start = 0;
    for (let offset = 0; offset <= lineLength; offset++) {
      // A neighbouring line counts too, because a scanned border drifts by a pixel.
      if (offset < lineLength && (isDark(line, offset) || isDark(line + 1, offset))) continue;
      if ((offset - start) * pointsPerPixel >= MIN_RULE_LENGTH) {
        rules.push({
          position: line * pointsPerPixel,
          start: start * pointsPerPixel,
          end: offset * pointsPerPixel,
        });
      }
      start = offset + 1;
    }
  }
  return rules;
}

/** Finds table borders in a deskewed black-and-white image. */
export async function findRasterRules(image: Buffer, pointsPerPixel: number): Promise<PageRules> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const isDark = (x: number, y: number) => data[y * info.width + x]! < 128;
  return {
    horizontal: findDarkRuns(info.height, info.width, pointsPerPixel, (y, x) => isDark(x, y)),
    vertical: findDarkRuns(info.width, info.height, pointsPerPixel, isDark),
  };
}
