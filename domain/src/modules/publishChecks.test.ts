import { describe, expect, it } from 'vitest';
import type { DraftContent, DraftStep } from '../entities/moduleDraft';
import { LANGUAGES } from '../languages';
import {
  addTranslation,
  buildDraftContent,
  buildDraftQuestions,
  buildDraftSteps,
} from '../testing/draftBuilders';
import { createEmptyContent } from './draftContent';
import { listPublishBlockers, listPublishWarnings } from './publishChecks';

function buildContentWithStep(fields: Partial<DraftStep>): DraftContent {
  return buildDraftContent({ steps: buildDraftSteps(1).map((step) => ({ ...step, ...fields })) });
}

function addLanguages(content: DraftContent, count: number): DraftContent {
  return LANGUAGES.slice(1, count + 1).reduce((current, { code }) => addTranslation(current, code), content);
}

const listBlockerCodes = (content: DraftContent) => listPublishBlockers(content).map(({ code }) => code);

describe('listPublishBlockers', () => {
  it('finds nothing in a complete draft', () => {
    expect(listPublishBlockers(buildDraftContent())).toEqual([]);
  });

  it('asks an empty draft for a title, a step and a question', () => {
    expect(listBlockerCodes(createEmptyContent('en'))).toEqual([
      'moduleTitleMissing',
      'noSteps',
      'noQuestions',
    ]);
  });

  it('locates a body of white space at its step', () => {
    expect(listPublishBlockers(buildContentWithStep({ body: ' \n ' }))).toEqual([
      { code: 'stepBodyMissing', stage: 'steps', itemId: 'step1' },
    ]);
  });

  it.each([
    [300, []],
    [301, ['stepBodyTooLong']],
  ])('checks a body of %i characters', (length, expected) => {
    expect(listBlockerCodes(buildContentWithStep({ body: 'a'.repeat(length) }))).toEqual(expected);
  });

  it('lets a translation run past 300 characters', () => {
    expect(listBlockerCodes(addTranslation(buildContentWithStep({ body: 'a'.repeat(300) }), 'vi'))).toEqual(
      [],
    );
  });

  it('blocks a question whose correct option was removed', () => {
    const questions = buildDraftQuestions(1).map((question) => ({ ...question, correctOptionId: 'removed' }));

    expect(listBlockerCodes(buildDraftContent({ questions }))).toEqual(['noCorrectOption']);
  });

  it('blocks an outdated translation', () => {
    expect(listPublishBlockers({ ...addTranslation(buildDraftContent(), 'vi'), title: 'Ladders' })).toEqual([
      { code: 'translationOutdated', stage: 'translate', itemId: 'vi' },
    ]);
  });

  it('blocks a 31st language', () => {
    expect(listBlockerCodes(addLanguages(buildDraftContent(), 30))).toEqual(['tooManyLanguages']);
  });

  it('measures the size limit in bytes', () => {
    const steps = buildDraftSteps(60).map((step) => ({ ...step, body: '安'.repeat(300) }));

    expect(listBlockerCodes(addLanguages(buildDraftContent({ steps }), 20))).toEqual(['tooLarge']);
  });
});

describe('listPublishWarnings', () => {
  const source = { passage: 'Keep 2 m from the edge.', pageNumber: 1, isInDocument: true };
  const listWarningCodes = (content: DraftContent) => listPublishWarnings(content).map(({ code }) => code);

  it('flags a number that the passage does not state', () => {
    expect(
      listWarningCodes(buildContentWithStep({ title: 'Edges', body: 'Stay 3 m back.', source })),
    ).toEqual(['numbersDiffer']);
  });

  it('flags a passage that is not in the document', () => {
    expect(listWarningCodes(buildContentWithStep({ source: { ...source, isInDocument: false } }))).toEqual([
      'passageNotFound',
    ]);
  });

  it('flags an unreviewed translation', () => {
    expect(listWarningCodes(addTranslation(buildDraftContent(), 'vi'))).toEqual(['translationUnreviewed']);
  });
});
