import { describe, expect, it } from 'vitest';
import { buildMembership } from '../testing/builders';
import { addTranslation, buildDraftContent } from '../testing/draftBuilders';
import { getModuleTitleText } from './sourceTexts';
import { suggestLanguages } from './suggestLanguages';
import { addLanguage, approveTranslation, getTranslationProgress, setTranslatedTexts } from './translations';

const translated = addTranslation(buildDraftContent(), 'vi');
const approved = approveTranslation(translated, 'vi');

describe('getTranslationProgress', () => {
  it('reports a new language as incomplete', () => {
    expect(getTranslationProgress(addLanguage(buildDraftContent(), 'vi'), 'vi').status).toBe('incomplete');
  });

  it('reports a complete translation as unreviewed', () => {
    expect(getTranslationProgress(translated, 'vi').status).toBe('unreviewed');
  });

  it('reports an approved translation as reviewed', () => {
    expect(getTranslationProgress(approved, 'vi').status).toBe('reviewed');
  });

  it('marks only the edited source text as outdated', () => {
    expect(getTranslationProgress({ ...approved, title: 'Ladders' }, 'vi')).toMatchObject({
      status: 'outdated',
      pendingTexts: [{ key: 'title' }],
    });
  });

  it('ignores a change of spacing in the source', () => {
    expect(getTranslationProgress({ ...approved, title: ' Working  at heights ' }, 'vi').status).toBe(
      'reviewed',
    );
  });

  it('ignores the order of the steps', () => {
    expect(getTranslationProgress({ ...approved, steps: [...approved.steps].reverse() }, 'vi').status).toBe(
      'reviewed',
    );
  });

  it('counts the texts whose numbers changed', () => {
    const content = setTranslatedTexts(translated, 'vi', [getModuleTitleText(translated)], {
      title: 'Cao 2 m',
    });

    expect(getTranslationProgress(content, 'vi').changedNumberCount).toBe(1);
  });
});

describe('setTranslatedTexts', () => {
  it('withdraws the approval', () => {
    const content = setTranslatedTexts(approved, 'vi', [getModuleTitleText(approved)], { title: 'Trên cao' });

    expect(getTranslationProgress(content, 'vi').status).toBe('unreviewed');
  });

  it('leaves a text outdated when its source changed during the translation', () => {
    const sourceAtStart = getModuleTitleText(translated);
    const content = setTranslatedTexts({ ...translated, title: 'Ladders' }, 'vi', [sourceAtStart], {
      title: 'Trên cao',
    });

    expect(getTranslationProgress(content, 'vi').status).toBe('outdated');
  });
});

describe('suggestLanguages', () => {
  it('puts the languages of active members first, by member count', () => {
    const members = [
      ...['sm', 'to', 'to', 'en'].map((preferredLanguage) => buildMembership({ preferredLanguage })),
      buildMembership({ preferredLanguage: 'fj', status: 'removed' }),
    ];

    expect(
      suggestLanguages(members, ['en'])
        .slice(0, 3)
        .map(({ code }) => code),
    ).toEqual(['to', 'sm', 'zh-Hans']);
  });
});
