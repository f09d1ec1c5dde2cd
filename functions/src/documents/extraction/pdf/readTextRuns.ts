import type { TextRun } from '../layout/geometry';
import { multiplyMatrices, type Matrix } from './matrix';
import type { PdfPage } from './openPdf';

const ROTATIONS = [0, 90, 180, 270];
/** The share of the font size above and below the baseline. */
const ASCENT = 0.75;
const DESCENT = 0.15;

interface TextItem {
  str: string;
  transform: number[];
  width: number;
}

function isUpright([a, b]: Matrix): boolean {
  return a > Math.abs(b);
}

function createRun(item: TextItem, pageMatrix: Matrix): TextRun {
  const matrix = multiplyMatrices(pageMatrix, item.transform as Matrix);
  const [a, b, c, d, x, y] = matrix;
  const fontSize = Math.hypot(c, d) || 1;
  const run = {
    text: item.str,
    fontSize,
    left: x,
    right: x + item.width,
    top: y - fontSize * ASCENT,
    bottom: y + fontSize * DESCENT,
  };
  if (isUpright(matrix)) return run;
  // Rotated text, such as a narrow column's header, is kept as a point at its centre.
  const scale = item.width / 2 / (Math.hypot(a, b) || 1);
  const [centreX, centreY] = [x + a * scale + c / 3, y + b * scale + d / 3];
  return { ...run, left: centreX, right: centreX + 1, top: centreY, bottom: centreY + 1 };
}

/** Also returns the matrix from PDF space to the orientation in which most of the text is upright. */
export async function readTextRuns(page: PdfPage): Promise<{ runs: TextRun[]; pageMatrix: Matrix }> {
  const content = await page.getTextContent();
  const items = content.items.flatMap((item) => ('str' in item && item.str.trim() !== '' ? [item] : []));
  const countUprightItems = (matrix: Matrix) =>
    items.filter((item) => isUpright(multiplyMatrices(matrix, item.transform as Matrix))).length;
  const pageMatrix = ROTATIONS.map(
    (rotation) => page.getViewport({ scale: 1, rotation }).transform as Matrix,
  ).reduce((best, matrix) => (countUprightItems(matrix) > countUprightItems(best) ? matrix : best));

  // Some generators simulate bold by drawing the same text twice.
  const runsByPosition = new Map(
    items
      .map((item) => createRun(item, pageMatrix))
      .map((run) => [`${Math.round(run.left)},${Math.round(run.top)},${run.text}`, run]),
  );
  return { runs: [...runsByPosition.values()], pageMatrix };
}
