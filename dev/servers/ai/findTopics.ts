import { parsePageText, type TextBlock } from '@lanyard/domain/documents/pageText';
import type { DraftInput } from '@lanyard/functions/src/ai/draftTask';

/** A part of a document that can become one step. Every text is a quotation. */
export interface Topic {
  pageNumber: number;
  heading: string;
  hazard: string | null;
  instructions: string[];
}

export type PageBlock = TextBlock & { pageNumber: number };

const INSTRUCTION_WORDS =
  /\b(must|shall|always|never|ensure|do not|don’t|don't|required|should)\b|^(use|wear|keep|check|stop|report|avoid|inspect|tell|stay|get|call|dispose|set|face|plan|secure|isolate)\b/i;
/** Administration, and controls that a SWMS repeats in every row. */
const BOILERPLATE =
  /authority and empowerment|site rules and procedures|mandatory ppe|copyright|www\.|\{\{|…|[:;]$/i;
const MIN_SENTENCE_LENGTH = 15;
const MAX_SENTENCE_LENGTH = 220;

export function readBlocks(pages: DraftInput['pages']): PageBlock[] {
  return pages.flatMap(({ pageNumber, text }) =>
    parsePageText(text).map((block) => ({ ...block, pageNumber })),
  );
}

function splitSentences(paragraphs: string[]): string[] {
  return paragraphs
    .flatMap((paragraph) =>
      paragraph.replace(/^[•✓☑-]\s*/, '').split(/(?<=.{30}[a-z)][.!?])\s+(?=[A-Z])|(?<=。)/),
    )
    .filter((sentence) => sentence.length >= MIN_SENTENCE_LENGTH && sentence.length <= MAX_SENTENCE_LENGTH)
    .filter((sentence) => !BOILERPLATE.test(sentence));
}

function findHeaderColumns(cells: string[][]) {
  const labels = cells.map((cell) => cell.join(' ')).map((label) => (label.length < 90 ? label : ''));
  const control = labels.findIndex((label) => /control measures?|controls\b/i.test(label));
  const hazard = labels.findIndex((label, index) => index < control && /hazard/i.test(label));
  const task = labels.findIndex(
    (label, index) => index < hazard && /task|step|activity/i.test(label) && !label.includes('#'),
  );
  return hazard < 0 ? null : { task, hazard, control, count: cells.length };
}

/** Returns one topic for each row of the tables that have a hazard column and a control column. */
export function findTableTopics(blocks: PageBlock[]): Topic[] {
  let columns: ReturnType<typeof findHeaderColumns> = null;
  return blocks.flatMap((block) => {
    if (block.type !== 'row') return [];
    const header = findHeaderColumns(block.cells);
    columns = header ?? columns;
    if (header || columns?.count !== block.cells.length) return [];

    const hazards = block.cells[columns.hazard] ?? [];
    const hazard = hazards.find((text) => !/^personal injury\W*$|[:;]$/i.test(text));
    const instructions = splitSentences(block.cells[columns.control] ?? []);
    if (!hazard || instructions.length === 0) return [];
    return [
      {
        pageNumber: block.pageNumber,
        heading: block.cells[columns.task]?.[0] ?? hazard,
        hazard,
        instructions,
      },
    ];
  });
}

/** Returns one topic for each heading or page, preferring sentences that tell the reader what to do. */
export function findProseTopics(blocks: PageBlock[]): Topic[] {
  const sections: Topic[] = [];
  for (const block of blocks) {
    const texts = block.type === 'row' ? block.cells.flat() : [block.text];
    const isHeading =
      block.type === 'heading' || (block.type === 'paragraph' && /^[A-Z][^.:]{5,60}\?$/.test(block.text));
    if (isHeading || sections.at(-1)?.pageNumber !== block.pageNumber) {
      sections.push({
        pageNumber: block.pageNumber,
        heading: isHeading ? texts.join(' ') : '',
        hazard: null,
        instructions: [],
      });
    }
    if (!isHeading) sections.at(-1)?.instructions.push(...splitSentences(texts));
  }

  const instructive = sections
    .map((section) => ({
      ...section,
      instructions: section.instructions.filter((text) => INSTRUCTION_WORDS.test(text)),
    }))
    .filter((section) => section.instructions.length > 0);
  return instructive.length > 0 ? instructive : sections.filter((section) => section.instructions.length > 0);
}
