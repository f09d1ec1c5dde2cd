import type { DraftContent, DraftQuestion, DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { createEmptyOption, createEmptyStep } from '@lanyard/domain/modules/draftContent';
import { listSourceTexts } from '@lanyard/domain/modules/sourceTexts';
import { setTranslatedTexts } from '@lanyard/domain/modules/translations';
import { buildDraftContent } from '@lanyard/domain/testing/draftBuilders';

function buildStep(pictureId: string, title: string, body: string, passage: string): DraftStep {
  return {
    ...createEmptyStep(pictureId),
    pictureId,
    title,
    body,
    source: { passage, pageNumber: 2, isInDocument: true },
  };
}

/** The first option is correct. */
function buildQuestion(
  stepId: string,
  prompt: string,
  textsByPictureId: Record<string, string>,
): DraftQuestion {
  const options = Object.entries(textsByPictureId).map(([pictureId, text]) => ({
    ...createEmptyOption(pictureId),
    pictureId,
    text,
  }));
  return { id: stepId, prompt, options, correctOptionId: options[0]!.id, stepId, narrationKeys: {} };
}

export const HEIGHTS_CONTENT = buildDraftContent({
  pictureId: 'ladder',
  steps: [
    buildStep(
      'safety-vest',
      'Wear your gear',
      'Put on your hard hat, vest and boots.',
      'PPE must be worn at all times.',
    ),
    buildStep(
      'ladder',
      'Keep three points of contact',
      'Face the ladder when you climb. Always hold on with two hands and one foot, or two feet and one hand.',
      'Maintain three points of contact when ascending or descending.',
    ),
    buildStep(
      'warning',
      'Stay back from edges',
      'Stay 2 metres from any open edge.',
      'Keep 2 m from unprotected edges.',
    ),
  ],
  questions: [
    buildQuestion('safety-vest', 'What do you wear on your feet?', {
      'safety-boots': 'Safety boots',
      runners: 'Runners',
      thongs: 'Thongs',
    }),
    buildQuestion('warning', 'The guardrail is missing. What do you do?', {
      stop: 'Stop work',
      walking: 'Walk past',
    }),
  ],
});

/** Model-translated, in the order of `listSourceTexts`. The last step's distance is wrong on purpose. */
const VIETNAMESE_TEXTS = [
  'Làm việc trên cao',
  'Mặc đồ bảo hộ',
  'Đội mũ cứng, mặc áo phản quang và đi ủng.',
  'Giữ ba điểm tiếp xúc',
  'Quay mặt vào thang khi leo. Luôn bám bằng hai tay và một chân, hoặc hai chân và một tay.',
  'Tránh xa mép',
  'Đứng cách mép hở 20 mét.',
  'Bạn mang gì ở chân?',
  'Ủng bảo hộ',
  'Giày thể thao',
  'Dép xỏ ngón',
  'Lan can bị thiếu. Bạn làm gì?',
  'Dừng làm việc',
  'Đi qua',
];

export function addVietnamese(content: DraftContent): DraftContent {
  const sources = listSourceTexts(HEIGHTS_CONTENT);
  const texts = Object.fromEntries(sources.map(({ key }, index) => [key, VIETNAMESE_TEXTS[index]!]));
  return setTranslatedTexts(content, 'vi', sources, texts);
}
