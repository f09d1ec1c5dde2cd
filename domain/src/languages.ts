export type TextDirection = 'ltr' | 'rtl';

export interface Language {
  code: string;
  nativeName: string;
  englishName: string;
}

/** The languages that training can be written in: the most spoken on Australian sites, then by English name. */
export const LANGUAGES: Language[] = [
  { code: 'en', nativeName: 'English', englishName: 'English' },
  { code: 'zh-Hans', nativeName: '简体中文', englishName: 'Chinese (Simplified)' },
  { code: 'vi', nativeName: 'Tiếng Việt', englishName: 'Vietnamese' },
  { code: 'ar', nativeName: 'العربية', englishName: 'Arabic' },
  { code: 'pa', nativeName: 'ਪੰਜਾਬੀ', englishName: 'Punjabi' },
  { code: 'es', nativeName: 'Español', englishName: 'Spanish' },
  { code: 'zh-Hant', nativeName: '繁體中文', englishName: 'Chinese (Traditional)' },
  { code: 'ko', nativeName: '한국어', englishName: 'Korean' },
  { code: 'pt', nativeName: 'Português', englishName: 'Portuguese' },
  { code: 'hi', nativeName: 'हिन्दी', englishName: 'Hindi' },
  { code: 'fil', nativeName: 'Filipino', englishName: 'Filipino' },
  { code: 'ne', nativeName: 'नेपाली', englishName: 'Nepali' },
  { code: 'sq', nativeName: 'Shqip', englishName: 'Albanian' },
  { code: 'am', nativeName: 'አማርኛ', englishName: 'Amharic' },
  { code: 'hy', nativeName: 'Հայերեն', englishName: 'Armenian' },
  { code: 'aii', nativeName: 'ܣܘܪܝܬ', englishName: 'Assyrian' },
  { code: 'bn', nativeName: 'বাংলা', englishName: 'Bengali' },
  { code: 'bi', nativeName: 'Bislama', englishName: 'Bislama' },
  { code: 'bs', nativeName: 'Bosanski', englishName: 'Bosnian' },
  { code: 'my', nativeName: 'မြန်မာ', englishName: 'Burmese' },
  { code: 'ceb', nativeName: 'Binisaya', englishName: 'Cebuano' },
  { code: 'rar', nativeName: 'Māori Kūki ʻĀirani', englishName: 'Cook Islands Māori' },
  { code: 'hr', nativeName: 'Hrvatski', englishName: 'Croatian' },
  { code: 'cs', nativeName: 'Čeština', englishName: 'Czech' },
  { code: 'prs', nativeName: 'دری', englishName: 'Dari' },
  { code: 'din', nativeName: 'Thuɔŋjäŋ', englishName: 'Dinka' },
  { code: 'nl', nativeName: 'Nederlands', englishName: 'Dutch' },
  { code: 'dz', nativeName: 'རྫོང་ཁ', englishName: 'Dzongkha' },
  { code: 'et', nativeName: 'Eesti', englishName: 'Estonian' },
  { code: 'hif', nativeName: 'Fiji Baat', englishName: 'Fiji Hindi' },
  { code: 'fj', nativeName: 'Vosa Vakaviti', englishName: 'Fijian' },
  { code: 'fr', nativeName: 'Français', englishName: 'French' },
  { code: 'de', nativeName: 'Deutsch', englishName: 'German' },
  { code: 'el', nativeName: 'Ελληνικά', englishName: 'Greek' },
  { code: 'gu', nativeName: 'ગુજરાતી', englishName: 'Gujarati' },
  { code: 'cnh', nativeName: 'Laiholh', englishName: 'Hakha Chin' },
  { code: 'haz', nativeName: 'آزرگی', englishName: 'Hazaragi' },
  { code: 'he', nativeName: 'עברית', englishName: 'Hebrew' },
  { code: 'hmn', nativeName: 'Hmoob', englishName: 'Hmong' },
  { code: 'hu', nativeName: 'Magyar', englishName: 'Hungarian' },
  { code: 'id', nativeName: 'Bahasa Indonesia', englishName: 'Indonesian' },
  { code: 'it', nativeName: 'Italiano', englishName: 'Italian' },
  { code: 'ja', nativeName: '日本語', englishName: 'Japanese' },
  { code: 'ksw', nativeName: 'ကညီကျိာ်', englishName: 'Karen' },
  { code: 'km', nativeName: 'ខ្មែរ', englishName: 'Khmer' },
  { code: 'gil', nativeName: 'Te taetae ni Kiribati', englishName: 'Kiribati' },
  { code: 'rop', nativeName: 'Kriol', englishName: 'Kriol' },
  { code: 'kmr', nativeName: 'Kurmancî', englishName: 'Kurdish (Kurmanji)' },
  { code: 'ckb', nativeName: 'کوردی', englishName: 'Kurdish (Sorani)' },
  { code: 'lo', nativeName: 'ລາວ', englishName: 'Lao' },
  { code: 'mk', nativeName: 'Македонски', englishName: 'Macedonian' },
  { code: 'ms', nativeName: 'Bahasa Melayu', englishName: 'Malay' },
  { code: 'ml', nativeName: 'മലയാളം', englishName: 'Malayalam' },
  { code: 'mt', nativeName: 'Malti', englishName: 'Maltese' },
  { code: 'mi', nativeName: 'Te reo Māori', englishName: 'Māori' },
  { code: 'mn', nativeName: 'Монгол', englishName: 'Mongolian' },
  { code: 'na', nativeName: 'Dorerin Naoero', englishName: 'Nauruan' },
  { code: 'niu', nativeName: 'Vagahau Niuē', englishName: 'Niuean' },
  { code: 'om', nativeName: 'Afaan Oromoo', englishName: 'Oromo' },
  { code: 'ps', nativeName: 'پښتو', englishName: 'Pashto' },
  { code: 'fa', nativeName: 'فارسی', englishName: 'Persian' },
  { code: 'pl', nativeName: 'Polski', englishName: 'Polish' },
  { code: 'ro', nativeName: 'Română', englishName: 'Romanian' },
  { code: 'ru', nativeName: 'Русский', englishName: 'Russian' },
  { code: 'sm', nativeName: 'Gagana Sāmoa', englishName: 'Samoan' },
  { code: 'sr', nativeName: 'Српски', englishName: 'Serbian' },
  { code: 'si', nativeName: 'සිංහල', englishName: 'Sinhala' },
  { code: 'pis', nativeName: 'Pijin', englishName: 'Solomon Islands Pijin' },
  { code: 'so', nativeName: 'Soomaali', englishName: 'Somali' },
  { code: 'sw', nativeName: 'Kiswahili', englishName: 'Swahili' },
  { code: 'ta', nativeName: 'தமிழ்', englishName: 'Tamil' },
  { code: 'te', nativeName: 'తెలుగు', englishName: 'Telugu' },
  { code: 'tet', nativeName: 'Tetun', englishName: 'Tetum' },
  { code: 'th', nativeName: 'ไทย', englishName: 'Thai' },
  { code: 'bo', nativeName: 'བོད་སྐད', englishName: 'Tibetan' },
  { code: 'ti', nativeName: 'ትግርኛ', englishName: 'Tigrinya' },
  { code: 'tpi', nativeName: 'Tok Pisin', englishName: 'Tok Pisin' },
  { code: 'to', nativeName: 'Lea faka-Tonga', englishName: 'Tongan' },
  { code: 'tr', nativeName: 'Türkçe', englishName: 'Turkish' },
  { code: 'tvl', nativeName: 'Te Ggana Tuuvalu', englishName: 'Tuvaluan' },
  { code: 'uk', nativeName: 'Українська', englishName: 'Ukrainian' },
  { code: 'ur', nativeName: 'اردو', englishName: 'Urdu' },
];

const RIGHT_TO_LEFT_CODES = ['ar', 'aii', 'prs', 'haz', 'he', 'ckb', 'ps', 'fa', 'ur'];

/** A code that a later release added is named by itself. */
export function getLanguage(code: string): Language {
  return (
    LANGUAGES.find((language) => language.code === code) ?? { code, nativeName: code, englishName: code }
  );
}

export function getTextDirection(code: string): TextDirection {
  return RIGHT_TO_LEFT_CODES.includes(code) ? 'rtl' : 'ltr';
}
