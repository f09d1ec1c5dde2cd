import { getBounds, type TextRun } from './geometry';
import { groupIntoLines, joinRuns, LIST_MARKER, needsSpaceBetween } from './lines';

/** English word endings that are not words themselves. */
const WORD_ENDING = /^(?:[b-z]|ce|ed|er|es|ly|ng|ns|nt|ss|ts|ent|ing|ion|ons)(?![\p{L}.)])/u;

/** Estimates whether the first word of `line` would have fitted at the end of `previous`. */
function fitsFirstWord(previous: TextRun, line: TextRun, rightEdge: number): boolean {
  const firstWordLength = needsSpaceBetween(previous.text, line.text) ? line.text.search(/ |$/) : 1;
  const characterWidth = (line.right - line.left) / line.text.length;
  return previous.right + (firstWordLength + 1.5) * characterWidth < rightEdge;
}

function startsParagraph(previous: TextRun, line: TextRun, rightEdge: number, lineGap: number): boolean {
  if (LIST_MARKER.test(line.text)) return true;
  if (line.top - previous.bottom > Math.min(lineGap + line.fontSize * 0.3, line.fontSize * 1.2)) return true;
  if (/^\p{Ll}/u.test(line.text)) return previous.text.endsWith(':');
  if (Math.abs(line.fontSize - previous.fontSize) > line.fontSize * 0.15) return true;
  return /[.:!?。]$/.test(previous.text) || fitsFirstWord(previous, line, rightEdge);
}

/** A cell narrower than a word wraps it without a hyphen, as in "specificatio" and "ns". */
function isWordWrapped(previousText: string, text: string): boolean {
  const isEnding =
    WORD_ENDING.test(text.replace(/\.$/, '')) || (previousText.endsWith('ti') && text.startsWith('on'));
  return isEnding && /^\(?\p{L}{7,}$/u.test(previousText);
}

function getSeparator(previousText: string, text: string): string {
  const isHyphenated = /\p{L}-$/u.test(previousText);
  return isHyphenated || isWordWrapped(previousText, text) || !needsSpaceBetween(previousText, text)
    ? ''
    : ' ';
}

/** Joins the wrapped lines of one column or cell into paragraphs. */
export function joinIntoParagraphs(runs: TextRun[], rightEdge = getBounds(runs).right): TextRun[] {
  const lines = groupIntoLines(runs)
    .map(joinRuns)
    .filter((line) => line.text !== '');
  const isStackedLabel = lines.length > 2 && lines.every((line) => line.text.length === 1);
  const gaps = lines.slice(1).map((line, index) => line.top - lines[index]!.bottom);
  const lineGap = gaps.sort((a, b) => a - b)[Math.floor((gaps.length - 1) / 2)] ?? 0;
  const paragraphs: TextRun[] = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const paragraph = paragraphs.at(-1);
    if (!previous || !paragraph) paragraphs.push({ ...line });
    else if (isStackedLabel) paragraph.text += line.text;
    else if (startsParagraph(previous, line, rightEdge, lineGap)) paragraphs.push({ ...line });
    else paragraph.text += getSeparator(previous.text, line.text) + line.text;
  });
  return paragraphs;
}

export function readCellParagraphs(runs: TextRun[], rightEdge?: number): string[] {
  return joinIntoParagraphs(runs, rightEdge).map((paragraph) => paragraph.text);
}
