import type { Point } from '@lanyard/domain/entities/signature';

/** Returns SVG path data that curves through the midpoints between touch samples. One point draws a dot. */
export function createStrokePath(points: Point[]): string {
  return points
    .map(({ x, y }, index) => {
      const next = points[index + 1];
      const move = index === 0 ? `M${x} ${y}` : '';
      return next ? `${move}Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `${move}L${x} ${y}`;
    })
    .join('');
}
