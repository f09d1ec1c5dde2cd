import { repeatMergedCell } from '../tableRows';
import type { Box, PageRules, Rule, TextRun } from './geometry';
import { readCellParagraphs } from './paragraphs';

/** Rules closer than this, in points, are one border. */
const TOLERANCE = 3;
const MIN_RULE_LENGTH = 7;
const CELL_PADDING = 4;

interface RuledRow extends Box {
  cells: string[][];
}

/** Joins the collinear pieces in which borders are drawn. The result is sorted by position. */
function mergeRules(rules: Rule[]): Rule[] {
  const clusters: Rule[][] = [];
  for (const rule of [...rules].sort((a, b) => a.position - b.position)) {
    const cluster = clusters.at(-1);
    const position = cluster?.[0]?.position ?? -Infinity;
    if (cluster && rule.position - position <= TOLERANCE) cluster.push({ ...rule, position });
    else clusters.push([{ ...rule }]);
  }
  return clusters.flatMap((cluster) => {
    const merged: Rule[] = [];
    for (const rule of cluster.sort((a, b) => a.start - b.start)) {
      const last = merged.at(-1);
      if (last && rule.start - last.end <= TOLERANCE) last.end = Math.max(last.end, rule.end);
      else merged.push(rule);
    }
    return merged.filter((rule) => rule.end - rule.start >= MIN_RULE_LENGTH);
  });
}

function spansCoordinate(rule: Rule, coordinate: number): boolean {
  return rule.start - TOLERANCE <= coordinate && coordinate <= rule.end + TOLERANCE;
}

/** Returns the smallest box of connected rules around the point. An underline meets no vertical rule. */
function findCell({ horizontal, vertical }: PageRules, x: number, y: number): Box | undefined {
  const left = vertical.findLast((rule) => rule.position < x && rule.start <= y && y <= rule.end);
  const right = vertical.find((rule) => rule.position > x && rule.start <= y && y <= rule.end);
  if (!left || !right) return undefined;
  const borders = horizontal.filter(
    (rule) => spansCoordinate(rule, left.position) && spansCoordinate(rule, right.position),
  );
  // A row that continues on another page has no border at the page edge.
  const top = borders.findLast((rule) => rule.position < y && spansCoordinate(left, rule.position))?.position;
  const bottom = borders.find((rule) => rule.position > y && spansCoordinate(left, rule.position))?.position;
  if (top === undefined && bottom === undefined) return undefined;
  return { left: left.position, right: right.position, top: top ?? left.start, bottom: bottom ?? left.end };
}

function getCellKey(cell: Box): string {
  return `${cell.left},${cell.top}`;
}

function findRowCells(rules: PageRules, top: number): Box[] {
  const y = top + TOLERANCE + 1;
  return rules.vertical
    .filter((rule) => rule.start <= y && y <= rule.end)
    .flatMap((rule) => findCell(rules, rule.position + TOLERANCE, y) ?? []);
}

/** Separates the rows of bordered tables from the text outside them. */
export function findRuledRows(
  runs: TextRun[],
  pageRules: PageRules,
): { rows: RuledRow[]; freeRuns: TextRun[] } {
  const rules = { horizontal: mergeRules(pageRules.horizontal), vertical: mergeRules(pageRules.vertical) };
  const runsByCell = new Map<string, TextRun[]>();
  const rowTops = new Set<number>();
  const freeRuns: TextRun[] = [];
  for (const run of runs) {
    const cell = findCell(rules, (run.left + run.right) / 2, (run.top + run.bottom) / 2);
    if (!cell) {
      freeRuns.push(run);
      continue;
    }
    const cellRuns = runsByCell.get(getCellKey(cell)) ?? [];
    cellRuns.push(run);
    runsByCell.set(getCellKey(cell), cellRuns);
    rowTops.add(cell.top);
  }

  const rows: RuledRow[] = [];
  const readCellKeys = new Set<string>();
  for (const top of [...rowTops].sort((a, b) => a - b)) {
    const boxes = findRowCells(rules, top);
    const hasUnreadText = (box: Box) => runsByCell.has(getCellKey(box)) && !readCellKeys.has(getCellKey(box));
    if (boxes.length < 2 || !boxes.some(hasUnreadText)) continue;
    const cells = boxes.map((box) => {
      const paragraphs = readCellParagraphs(runsByCell.get(getCellKey(box)) ?? [], box.right - CELL_PADDING);
      return readCellKeys.has(getCellKey(box)) ? repeatMergedCell(paragraphs) : paragraphs;
    });
    boxes.forEach((box) => readCellKeys.add(getCellKey(box)));
    const bottom = Math.min(...boxes.map((box) => box.bottom));
    rows.push({ cells, top, bottom, left: boxes[0]!.left, right: boxes.at(-1)!.right });
  }

  // A lone frame, such as a page border or a call-out box, holds ordinary text.
  const framedRuns = [...runsByCell].flatMap(([key, cellRuns]) => (readCellKeys.has(key) ? [] : cellRuns));
  return { rows, freeRuns: [...freeRuns, ...framedRuns] };
}
