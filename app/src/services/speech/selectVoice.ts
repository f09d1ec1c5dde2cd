export interface VoiceDescription {
  identifier: string;
  language: string;
}

/** Other codes that speech engines use for the same spoken language. */
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  no: 'nb',
  tl: 'fil',
};
const CANTONESE_PATTERN = /^zh-(hant-)?(hk|mo)$/;
const PREFERRED_REGIONS: Record<string, string> = {
  en: 'au',
  pt: 'br',
  zh: 'cn',
  'zh-hans': 'cn',
  'zh-hant': 'tw',
};
/** Android's network voices send the text to a third party and fail offline. */
const NETWORK_VOICE_PATTERN = /-network$/;
/** iOS lists novelty and robotic voices beside the natural ones. */
const ROBOTIC_VOICE_PATTERN = /^com\.apple\.(eloquence|speech\.synthesis\.voice)\./;

/** Returns the best voice that speaks `language`, or undefined when there is none. */
export function selectVoice<Voice extends VoiceDescription>(
  voices: readonly Voice[],
  language: string,
): Voice | undefined {
  const tag = normaliseTag(language);
  const preferredRegion = PREFERRED_REGIONS[tag] ?? tag.split('-')[1];

  function getRank(voice: Voice): number {
    const isNatural = !ROBOTIC_VOICE_PATTERN.test(voice.identifier);
    const isPreferredRegion = normaliseTag(voice.language).endsWith(`-${preferredRegion}`);
    return (isNatural ? 2 : 0) + (isPreferredRegion ? 1 : 0);
  }

  return voices
    .filter((voice) => getSpokenLanguage(voice.language) === getSpokenLanguage(language))
    .filter((voice) => !NETWORK_VOICE_PATTERN.test(voice.identifier))
    .sort((first, second) => getRank(second) - getRank(first))[0];
}

function normaliseTag(tag: string): string {
  return tag.toLowerCase().replaceAll('_', '-');
}

function getSpokenLanguage(language: string): string {
  const tag = normaliseTag(language);
  if (CANTONESE_PATTERN.test(tag)) return 'yue';
  const [primarySubtag = tag] = tag.split('-');
  return LANGUAGE_ALIASES[primarySubtag] ?? primarySubtag;
}
