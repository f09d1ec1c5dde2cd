import { describe, expect, it } from 'vitest';
import { addTranslation, buildDraftContent, buildDraftSteps } from '../testing/draftBuilders';
import { createVersionContent } from './createVersionContent';
import { approveTranslation } from './translations';

describe('createVersionContent', () => {
  it('holds each text in every language', () => {
    expect(createVersionContent(addTranslation(buildDraftContent(), 'vi')).title).toEqual({
      en: 'Working at heights',
      vi: '[vi] Working at heights',
    });
  });

  it('records which translations were reviewed', () => {
    const content = approveTranslation(addTranslation(addTranslation(buildDraftContent(), 'vi'), 'ar'), 'ar');

    expect(createVersionContent(content).translationStates).toEqual({ ar: 'reviewed', vi: 'machine' });
  });

  it('leaves out an outdated translation', () => {
    const content = { ...addTranslation(buildDraftContent(), 'vi'), title: 'Ladders' };

    expect(createVersionContent(content)).toMatchObject({ languages: ['en'], title: { en: 'Ladders' } });
  });

  it('unlinks a question from a deleted step', () => {
    expect(
      createVersionContent(buildDraftContent({ steps: buildDraftSteps(2).slice(1) })).questions[0]?.stepId,
    ).toBeNull();
  });

  it('leaves out the narration of a removed language', () => {
    const steps = buildDraftSteps(1).map((step) => ({
      ...step,
      narrationKeys: { en: 'org1/a', vi: 'org1/b' },
    }));

    expect(createVersionContent(buildDraftContent({ steps })).steps[0]?.narrationKeys).toEqual({
      en: 'org1/a',
    });
  });

  it('does not cite a passage that is not in the document', () => {
    const source = { passage: 'Invented.', pageNumber: 1, isInDocument: false };
    const steps = buildDraftSteps(1).map((step) => ({ ...step, source }));

    expect(createVersionContent(buildDraftContent({ steps })).steps[0]?.source).toBeNull();
  });
});
