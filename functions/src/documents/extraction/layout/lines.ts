import { cleanText } from '../cleanText';
import { getBounds, getMedianFontSize, type TextRun } from './geometry';

export const LIST_MARKER =
  /^(?:[•●○■▪◦·☐☑☒□✓✔\ue000-\uf8ff]|-(?=[A-Z])|(?:[–o-]|\(?(?:\d{1,2}|[a-z]|[IVX]{1,4})[.)])(?=\s|$))/;
const UNSPACED_CHARACTER =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}，。、；：（）]/u;
const RIGHT_TO_LEFT_CHARACTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/gu;

/** Gap widths, as multiples of the font size. */
const WORD_GAP = 0.15;
const COLUMN_GAP = 1;
const LIST_INDENT = 4;

export function needsSpaceBetween(before: string, after: string): boolean {
  return !(UNSPACED_CHARACTER.test(before.slice(-1)) && UNSPACED_CHARACTER.test(after.charAt(0)));
}

export function isRightToLeft(runs: TextRun[]): boolean {
  const text = runs.map((run) => run.text).join('');
  return (text.match(RIGHT_TO_LEFT_CHARACTER)?.length ?? 0) > text.length / 2;
}

function getCentreY(run: TextRun): number {
  return (run.top + run.bottom) / 2;
}

/** Groups runs that share a line, each line sorted from left to right. */
export function groupIntoLines(runs: TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [];
  for (const run of [...runs].sort((a, b) => getCentreY(a) - getCentreY(b))) {
    const line = lines.at(-1);
    const previous = line?.at(-1);
    const tolerance = 0.4 * Math.min(run.fontSize, previous?.fontSize ?? 0);
    if (line && previous && getCentreY(run) - getCentreY(previous) < tolerance) line.push(run);
    else lines.push([run]);
  }
  return lines.map((line) => line.sort((a, b) => a.left - b.left));
}

export function joinRuns(leftToRightRuns: TextRun[]): TextRun {
  const runs = isRightToLeft(leftToRightRuns) ? [...leftToRightRuns].reverse() : leftToRightRuns;
  const texts = runs.map((run, index) => {
    const previous = runs[index - 1];
    if (!previous) return run.text;
    const gap = Math.max(run.left - previous.right, previous.left - run.right) / run.fontSize;
    const hasSpace = gap > COLUMN_GAP || (gap > WORD_GAP && needsSpaceBetween(previous.text, run.text));
    return hasSpace ? ` ${run.text}` : run.text;
  });
  return { ...getBounds(runs), text: cleanText(texts.join('')), fontSize: getMedianFontSize(runs) };
}

function isListMarker({ text }: TextRun): boolean {
  return text.trim().replace(LIST_MARKER, '') === '';
}

/** Joins runs into pieces of a line that no column gap interrupts. */
export function joinIntoSegments(runs: TextRun[]): TextRun[] {
  const segments: TextRun[][] = [];
  for (const line of groupIntoLines(runs)) {
    line.forEach((run, index) => {
      const previous = line[index - 1];
      const maxGap = previous && isListMarker(previous) ? LIST_INDENT : COLUMN_GAP;
      if (previous && run.left - previous.right < maxGap * Math.min(run.fontSize, previous.fontSize)) {
        segments.at(-1)?.push(run);
      } else {
        segments.push([run]);
      }
    });
  }
  return segments.map(joinRuns).filter((segment) => segment.text !== '');
}
