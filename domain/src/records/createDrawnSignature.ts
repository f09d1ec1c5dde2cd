import { isWithinSizeLimit, type DrawnSignature, type Point } from '../entities/signature';

/** More strokes than this cannot fit the size limit even with two points each. */
const MAX_STROKE_COUNT = 200;

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}

/** Keeps both ends of the stroke, and each point at least `minDistance` from the previous kept point. */
function simplifyStroke(points: Point[], minDistance: number): Point[] {
  const keptPoints: Point[] = [];
  points.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    const isEnd = previous === undefined || index === points.length - 1;
    if (isEnd || Math.hypot(point.x - previous.x, point.y - previous.y) >= minDistance)
      keptPoints.push(point);
  });
  return keptPoints;
}

/** Converts touch points on a canvas to a signature, simplified just enough to fit the size limit. */
export function createDrawnSignature(
  strokes: Point[][],
  canvas: { width: number; height: number },
): DrawnSignature {
  const width = Math.max(Math.round(canvas.width), 1);
  const height = Math.max(Math.round(canvas.height), 1);
  const storedStrokes = strokes.filter((points) => points.length > 0).slice(0, MAX_STROKE_COUNT);

  for (let minDistance = 1; ; minDistance *= 1.5) {
    const signature: DrawnSignature = {
      type: 'drawn',
      width,
      height,
      strokes: storedStrokes.map((points) => ({
        points: simplifyStroke(points, minDistance).flatMap(({ x, y }) => [
          clampCoordinate(x, width),
          clampCoordinate(y, height),
        ]),
      })),
    };
    if (isWithinSizeLimit(signature)) return signature;
  }
}
