/**
 * Extracted text has one block a line. A heading starts with `# `. A table row is `| cell | cell |`, with
 * ` • ` between a cell's paragraphs, so that a hazard and its controls are always on one line.
 */
export type TextBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'row'; cells: string[][] };

const HEADING_PREFIX = '# ';
const PARAGRAPH_SEPARATOR = ' • ';

function formatCell(paragraphs: string[]): string {
  return paragraphs
    .map((paragraph) => paragraph.replace(/^(?:•\s*|[–-]\s+|-(?=\p{L}))/u, '').replaceAll('|', '¦'))
    .filter(Boolean)
    .join(PARAGRAPH_SEPARATOR);
}

function formatBlock(block: TextBlock): string {
  if (block.type === 'row') return `| ${block.cells.map(formatCell).join(' | ')} |`;
  return block.type === 'heading' ? HEADING_PREFIX + block.text : block.text;
}

function parseBlock(line: string): TextBlock {
  if (line.startsWith('| ') && line.endsWith(' |')) {
    const cells = line.slice(1, -1).split('|');
    return {
      type: 'row',
      cells: cells.map((cell) => cell.trim().split(PARAGRAPH_SEPARATOR).filter(Boolean)),
    };
  }
  if (line.startsWith(HEADING_PREFIX)) return { type: 'heading', text: line.slice(HEADING_PREFIX.length) };
  return { type: 'paragraph', text: line };
}

export function formatPageText(blocks: TextBlock[]): string {
  return blocks.map(formatBlock).join('\n');
}

export function parsePageText(text: string): TextBlock[] {
  return text.split('\n').filter(Boolean).map(parseBlock);
}
