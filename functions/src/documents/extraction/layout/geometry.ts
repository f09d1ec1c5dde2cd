/** Coordinates are in points, from the top-left corner of the upright page. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface TextRun extends Box {
  text: string;
  fontSize: number;
}

/** A table border. `position` is y for a horizontal rule and x for a vertical one. */
export interface Rule {
  position: number;
  start: number;
  end: number;
}

export interface PageRules {
  horizontal: Rule[];
  vertical: Rule[];
}

export function getBounds(boxes: Box[]): Box {
  return boxes.reduce<Box>(
    (bounds, box) => ({
      left: Math.min(bounds.left, box.left),
      top: Math.min(bounds.top, box.top),
      right: Math.max(bounds.right, box.right),
      bottom: Math.max(bounds.bottom, box.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );
}

/** Returns the font size of the median character. */
export function getMedianFontSize(runs: TextRun[]): number {
  let remainingLength = runs.reduce((sum, run) => sum + run.text.length, 0) / 2;
  for (const run of [...runs].sort((a, b) => a.fontSize - b.fontSize)) {
    remainingLength -= run.text.length;
    if (remainingLength <= 0) return run.fontSize;
  }
  return 0;
}

/** Partitions `boxes` wherever their projection on `axis` has a gap wider than `minGap`. */
export function splitAtGaps<T extends Box>(boxes: T[], axis: 'x' | 'y', minGap: number): T[][] {
  const [start, end] = axis === 'x' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
  const groups: T[][] = [];
  let groupEnd = -Infinity;
  for (const box of [...boxes].sort((a, b) => a[start] - b[start])) {
    if (box[start] - groupEnd > minGap) groups.push([]);
    groups.at(-1)?.push(box);
    groupEnd = Math.max(groupEnd, box[end]);
  }
  return groups;
}
