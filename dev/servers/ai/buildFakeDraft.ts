import { TEXT_LIMITS } from '@lanyard/domain/modules/draftContent';
import { suggestPictureId } from '@lanyard/domain/pictures/pictureLibrary';
import type { DraftInput, DraftOutput } from '@lanyard/functions/src/ai/draftTask';
import { findProseTopics, findTableTopics, readBlocks, type PageBlock, type Topic } from './findTopics';

const MAX_STEP_COUNT = 12;
const MAX_QUESTION_COUNT = 5;
const MAX_TITLE_LENGTH = 70;
const MAX_HAZARD_LENGTH = 120;
const MAX_INSTRUCTION_COUNT = 3;

const DISTRACTORS = [
  'Carry on if the job will only take a minute.',
  'Leave it for the next shift to sort out.',
  'Work faster so you are at risk for less time.',
  'Skip the check if you have done the job before.',
  'Wait until someone is hurt, then report it.',
];

/** Shortens `text` at its last clause or word boundary within `maxLength`. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength + 1);
  const clause = /^(.{15,})(?:,| (?:\(|and |or |with |using |while |when |to |for |from |by |due ))/.exec(
    head,
  )?.[1];
  return (clause ?? /^(.+) /.exec(head)?.[1] ?? head.slice(0, -1)).replace(/[ ,;:–—-]+$/, '');
}

function formatSentence(text: string): string {
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return /[.!?。]$/.test(sentence) ? sentence : `${sentence}.`;
}

function formatTitle(text: string): string {
  const label = text.replace(/^\d+[.)]\s*/, '');
  const title = truncateText(label === label.toUpperCase() ? label.toLowerCase() : label, MAX_TITLE_LENGTH);
  return formatSentence(title).replace(/\.$/, '');
}

/** Drops the consequence, which a SWMS adds to each hazard in the same words. */
function getShortHazard(hazard: string): string {
  return truncateText(hazard.split(/,? (?:resulting in|causing injury)|;/)[0] ?? hazard, MAX_HAZARD_LENGTH);
}

function selectEvenly<T>(items: T[], maxCount: number): T[] {
  const count = Math.min(items.length, maxCount);
  return Array.from({ length: count }, (_, index) => items[Math.floor((index * items.length) / count)]!);
}

/** Keeps the first occurrence of each instruction, and the topics that still have one. */
function removeDuplicateInstructions(topics: Topic[]): Topic[] {
  const usedKeys = new Set<string>();
  return topics.flatMap((topic) => {
    const instructions = topic.instructions.filter((text) => !usedKeys.has(text) && usedKeys.add(text));
    return instructions.length > 0 ? [{ ...topic, instructions }] : [];
  });
}

function buildStep({ pageNumber, heading, hazard, instructions }: Topic): DraftOutput['steps'][number] {
  const quotations = hazard === null ? [] : [getShortHazard(hazard)];
  const isHazardInTitle = quotations[0] === heading && heading.length <= MAX_TITLE_LENGTH;
  let body = quotations[0] && !isHazardInTitle ? `Danger: ${formatSentence(quotations[0])}` : '';
  for (const [index, instruction] of instructions.slice(0, MAX_INSTRUCTION_COUNT).entries()) {
    const remainingLength = TEXT_LIMITS.stepBody - body.length - 2;
    if (index > 0 && instruction.length > remainingLength) break;
    quotations.push(truncateText(instruction, remainingLength));
    body = `${body} ${formatSentence(truncateText(instruction, remainingLength))}`.trim();
  }
  // A title's numbers must be in the passage too.
  if (/\d/.test(heading) && !hazard?.startsWith(heading))
    quotations.unshift(heading.slice(0, MAX_HAZARD_LENGTH));
  const title = formatTitle(heading || body);
  // "Danger" would select the warning sign for every step.
  const subject = `${title} ${hazard ?? ''}`.replace(/danger|risk/gi, '');
  const pictureId = suggestPictureId(subject) ?? suggestPictureId(instructions.join(' '));
  return { title, body, pageNumber, passage: quotations.join(' … '), pictureId };
}

function buildQuestion(
  topic: Topic,
  stepIndex: number,
  questionIndex: number,
): DraftOutput['questions'][number] {
  const texts = [0, 2].map((offset) => DISTRACTORS[(questionIndex + offset) % DISTRACTORS.length]!);
  const correctOptionIndex = questionIndex % 3;
  texts.splice(
    correctOptionIndex,
    0,
    formatSentence(truncateText(topic.instructions[0]!, TEXT_LIMITS.option - 1)),
  );
  const prompt =
    topic.hazard === null
      ? `Which of these is right for "${buildStep(topic).title}"?`
      : `Danger: ${formatSentence(getShortHazard(topic.hazard))} What keeps you safe?`;
  return { prompt, stepIndex, correctOptionIndex, options: texts.map((text) => ({ text, pictureId: null })) };
}

function findTitle(blocks: PageBlock[]): string {
  const firstPageBlocks = blocks.filter((block) => block.pageNumber === blocks[0]?.pageNumber);
  const headings = firstPageBlocks.flatMap((block) => (block.type === 'heading' ? [block.text] : []));
  const texts = firstPageBlocks.flatMap((block) =>
    block.type === 'row' ? block.cells.flat() : [block.text],
  );
  const isSpecific = (text: string) =>
    !/safe work method statement|^fact sheet|pty ltd|^safework/i.test(text);
  return formatTitle(
    [...headings, ...texts].find((text) => isSpecific(text) && !text.includes(':') && text.length > 12) ??
      'Safety induction',
  );
}

/** Builds a draft from quotations of the document. It simplifies no wording and translates nothing. */
export function buildFakeDraft({ pages }: DraftInput): DraftOutput {
  const blocks = readBlocks(pages);
  const tableTopics = findTableTopics(blocks);
  const foundTopics = removeDuplicateInstructions(
    tableTopics.length > 0 ? tableTopics : findProseTopics(blocks),
  );
  const [{ pageNumber, text }] = pages as [DraftInput['pages'][number]];
  const firstLine: Topic = {
    pageNumber,
    heading: '',
    hazard: null,
    instructions: [text.split('\n')[0] ?? text],
  };

  const topics = selectEvenly(foundTopics.length > 0 ? foundTopics : [firstLine], MAX_STEP_COUNT).map(
    (topic, index, all) =>
      // Several hazards of one task would otherwise share a title.
      topic.hazard !== null && all[index - 1]?.heading === topic.heading
        ? { ...topic, heading: getShortHazard(topic.hazard) }
        : topic,
  );
  const questions = selectEvenly([...topics.entries()], MAX_QUESTION_COUNT).map(([stepIndex, topic], index) =>
    buildQuestion(topic, stepIndex, index),
  );
  return { title: findTitle(blocks), steps: topics.map(buildStep), questions };
}
