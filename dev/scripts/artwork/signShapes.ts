/** Primitives for signs in the style of ISO 7010, drawn in a 100-unit square. */
export const BLUE = '#0B5CAD';
export const GREEN = '#0B8043';
export const YELLOW = '#FFC915';
export const ORANGE = '#FF6B35';
export const STEEL = '#64748B';
export const WHITE = '#FFFFFF';
export const BLACK = '#1A1A1A';

export function drawShape(path: string, color: string): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function drawLine(path: string, width: number, color: string): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawDisc(x: number, y: number, radius: number, color: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  color: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawMandatorySign(...parts: string[]): string {
  return drawDisc(50, 50, 48, BLUE) + parts.join('');
}

export function drawSafeConditionSign(...parts: string[]): string {
  return drawBox(5, 5, 90, 90, 10, GREEN) + parts.join('');
}

export function drawWarningSign(...parts: string[]): string {
  const triangle = 'M50 8L96 89H4z';
  return drawShape(triangle, YELLOW) + drawLine(triangle, 5, BLACK) + parts.join('');
}
