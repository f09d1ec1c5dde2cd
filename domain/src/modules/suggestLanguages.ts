import type { Membership } from '../entities/membership';
import { LANGUAGES, type Language } from '../languages';

export interface LanguageSuggestion extends Language {
  memberCount: number;
}

/** Returns every language but `excludedCodes`, those that most active members prefer first. */
export function suggestLanguages(
  members: Pick<Membership, 'status' | 'preferredLanguage'>[],
  excludedCodes: string[],
): LanguageSuggestion[] {
  const countsByCode = new Map<string, number>();
  for (const { status, preferredLanguage } of members) {
    if (status === 'active')
      countsByCode.set(preferredLanguage, (countsByCode.get(preferredLanguage) ?? 0) + 1);
  }
  return LANGUAGES.filter(({ code }) => !excludedCodes.includes(code))
    .map((language, index) => ({ language, index, memberCount: countsByCode.get(language.code) ?? 0 }))
    .sort((first, second) => second.memberCount - first.memberCount || first.index - second.index)
    .map(({ language, memberCount }) => ({ ...language, memberCount }));
}
