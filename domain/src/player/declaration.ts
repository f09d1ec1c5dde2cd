const ENGLISH_DECLARATION = 'I understood this induction';
const LINE_SEPARATOR = ' / ';

/** Model-translated. They are not interface strings, because training exists in more languages. */
const TRANSLATED_DECLARATIONS: Record<string, string> = {
  am: 'ይህንን የደህንነት ስልጠና ተረድቻለሁ',
  ar: 'لقد فهمت هذا التدريب التعريفي',
  bn: 'আমি এই প্রারম্ভিক প্রশিক্ষণটি বুঝেছি',
  de: 'Ich habe diese Unterweisung verstanden',
  el: 'Κατανόησα αυτή την εισαγωγική εκπαίδευση',
  es: 'Entendí esta capacitación inicial',
  fa: 'من این آموزش مقدماتی را فهمیدم',
  fil: 'Naunawaan ko ang induction na ito',
  fr: 'J’ai compris cette formation d’accueil',
  gu: 'મને આ પ્રારંભિક તાલીમ સમજાઈ છે',
  hi: 'मैंने यह प्रारंभिक प्रशिक्षण समझ लिया है',
  id: 'Saya memahami pelatihan induksi ini',
  it: 'Ho compreso questa formazione iniziale',
  ja: '私はこの安全教育の内容を理解しました',
  ko: '이 안전 교육의 내용을 이해했습니다',
  ms: 'Saya memahami latihan induksi ini',
  ne: 'मैले यो प्रारम्भिक तालिम बुझेँ',
  pa: 'ਮੈਂ ਇਹ ਮੁੱਢਲੀ ਸਿਖਲਾਈ ਸਮਝ ਲਈ ਹੈ',
  pl: 'Rozumiem to szkolenie wstępne',
  prs: 'من این آموزش مقدماتی را فهمیدم',
  pt: 'Eu entendi este treinamento de integração',
  ru: 'Этот вводный инструктаж мне понятен',
  sw: 'Nimeelewa mafunzo haya ya awali',
  ta: 'இந்த அறிமுகப் பயிற்சியை நான் புரிந்துகொண்டேன்',
  th: 'ข้าพเจ้าเข้าใจการอบรมเบื้องต้นนี้แล้ว',
  tr: 'Bu oryantasyon eğitimini anladım',
  uk: 'Цей вступний інструктаж мені зрозумілий',
  ur: 'میں نے یہ تعارفی تربیت سمجھ لی ہے',
  vi: 'Tôi đã hiểu nội dung hướng dẫn an toàn này',
  'zh-Hans': '我已理解本次入场培训',
  'zh-Hant': '我已理解本次入場培訓',
};

interface DeclarationLine {
  text: string;
  language: string;
}

/** Returns the declaration in the first of `languages` that has a translation, then in English. */
export function getDeclarationLines(languages: string[]): [DeclarationLine, ...DeclarationLine[]] {
  const english = { text: ENGLISH_DECLARATION, language: 'en' };
  const [translation] = languages.flatMap((language) => {
    const text = TRANSLATED_DECLARATIONS[language];
    return text ? [{ text, language }] : [];
  });
  return translation ? [translation, english] : [english];
}

/** Returns the lines as the one line of text that a completion stores. */
export function formatDeclaration(lines: DeclarationLine[]): string {
  return lines.map(({ text }) => text).join(LINE_SEPARATOR);
}

/** Returns the lines of a declaration that `formatDeclaration` joined. */
export function splitDeclaration(declaration: string): string[] {
  return declaration.split(LINE_SEPARATOR);
}
