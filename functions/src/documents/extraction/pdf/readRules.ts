import { getResolvedPDFJS } from 'unpdf';
import { getBounds, type Box, type PageRules } from '../layout/geometry';
import { multiplyMatrices, transformPoint, type Matrix } from './matrix';
import type { PdfPage } from './openPdf';

/** In points. */
const MAX_RULE_THICKNESS = 3;

/** PDF.js encodes a path as commands, each followed by its coordinates. */
const PATH_COMMAND = { moveTo: 0, lineTo: 1, closePath: 4 };
const COORDINATE_COUNTS = [2, 2, 6, 4, 0];

/** Returns the straight segments of each subpath, as their bounding boxes. */
function readSubpaths(path: ArrayLike<number>, matrix: Matrix): Box[][] {
  const subpaths: Box[][] = [];
  let start: [number, number] = [0, 0];
  let current = start;
  for (let index = 0; index < path.length; index++) {
    const command = path[index]!;
    index += COORDINATE_COUNTS[command] ?? 0;
    const next =
      command === PATH_COMMAND.closePath ? start : transformPoint(matrix, path[index - 1]!, path[index]!);
    if (command === PATH_COMMAND.moveTo) {
      start = next;
      subpaths.push([]);
    } else if (command === PATH_COMMAND.lineTo || command === PATH_COMMAND.closePath) {
      subpaths
        .at(-1)
        ?.push(getBounds([current, next].map(([x, y]) => ({ left: x, right: x, top: y, bottom: y }))));
    }
    current = next;
  }
  return subpaths.filter((segments) => segments.length > 0);
}

function addRule(rules: PageRules, { left, top, right, bottom }: Box): void {
  const [width, height] = [right - left, bottom - top];
  if (height <= MAX_RULE_THICKNESS && width > height) {
    rules.horizontal.push({ position: (top + bottom) / 2, start: left, end: right });
  } else if (width <= MAX_RULE_THICKNESS && height > width) {
    rules.vertical.push({ position: (left + right) / 2, start: top, end: bottom });
  }
}

/** Collects table borders, which generators draw as stroked lines or as thin filled rectangles. */
export async function readRules(page: PdfPage, pageMatrix: Matrix): Promise<PageRules> {
  const { OPS, AnnotationMode } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList({ annotationMode: AnnotationMode.DISABLE });
  const strokeOperators = [
    OPS.stroke,
    OPS.closeStroke,
    OPS.fillStroke,
    OPS.eoFillStroke,
    OPS.closeFillStroke,
  ];
  const rules: PageRules = { horizontal: [], vertical: [] };
  const savedMatrices: Matrix[] = [];
  let matrix = pageMatrix;

  fnArray.forEach((operator, index) => {
    const operands = argsArray[index];
    if (operator === OPS.save) {
      savedMatrices.push(matrix);
    } else if (operator === OPS.paintFormXObjectBegin) {
      savedMatrices.push(matrix);
      if (operands[0]) matrix = multiplyMatrices(matrix, operands[0]);
    } else if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd) {
      matrix = savedMatrices.pop() ?? pageMatrix;
    } else if (operator === OPS.transform) {
      matrix = multiplyMatrices(matrix, operands);
    } else if (operator === OPS.constructPath && operands[0] !== OPS.endPath) {
      const subpaths = readSubpaths(operands[1][0] ?? [], matrix);
      const boxes = strokeOperators.includes(operands[0]) ? subpaths.flat() : subpaths.map(getBounds);
      boxes.forEach((box) => addRule(rules, box));
    }
  });
  return rules;
}
