import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { readFile } from 'node:fs/promises';
import { getAssetPath, getPackageFilePath } from '../assets';

/** Package and file name of each family in `assets/pdf/theme.typ`. */
const FONT_FAMILIES = {
  lexend: 'Lexend',
  'noto-sans': 'NotoSans',
  'noto-sans-arabic': 'NotoSansArabic',
  'noto-sans-devanagari': 'NotoSansDevanagari',
  'noto-sans-gurmukhi': 'NotoSansGurmukhi',
  'noto-sans-kr': 'NotoSansKR',
  'noto-sans-sc': 'NotoSansSC',
  'noto-sans-thai': 'NotoSansThai',
  'noto-sans-armenian': 'NotoSansArmenian',
  'noto-sans-bengali': 'NotoSansBengali',
  'noto-sans-ethiopic': 'NotoSansEthiopic',
  'noto-sans-georgian': 'NotoSansGeorgian',
  'noto-sans-gujarati': 'NotoSansGujarati',
  'noto-sans-hebrew': 'NotoSansHebrew',
  'noto-sans-kannada': 'NotoSansKannada',
  'noto-sans-khmer': 'NotoSansKhmer',
  'noto-sans-lao': 'NotoSansLao',
  'noto-sans-malayalam': 'NotoSansMalayalam',
  'noto-sans-myanmar': 'NotoSansMyanmar',
  'noto-sans-sinhala': 'NotoSansSinhala',
  'noto-sans-syriac': 'NotoSansSyriac',
  'noto-sans-tamil': 'NotoSansTamil',
  'noto-sans-telugu': 'NotoSansTelugu',
  'noto-serif-tibetan': 'NotoSerifTibetan',
};
const FONT_WEIGHTS = ['400Regular', '600SemiBold'];

let compilerPromise: Promise<NodeCompiler> | undefined;

async function createCompiler(): Promise<NodeCompiler> {
  // Imported on first use, so that the other functions start without the native library.
  const { NodeCompiler } = await import('@myriaddreamin/typst-ts-node-compiler');
  const fontPaths = Object.entries(FONT_FAMILIES).flatMap(([packageName, fileName]) =>
    FONT_WEIGHTS.map((weight) =>
      getPackageFilePath(`@expo-google-fonts/${packageName}/${weight}/${fileName}_${weight}.ttf`),
    ),
  );
  const fontBlobs = await Promise.all(fontPaths.map((path) => readFile(path)));
  return NodeCompiler.create({ workspace: getAssetPath(''), fontArgs: [{ fontBlobs }] });
}

/**
 * Renders the Typst template at `templatePath`, relative to `functions/assets/`. The template receives `data`
 * as JSON and never as markup, so users' text stays text.
 */
export async function renderPdf(templatePath: string, data: object): Promise<Buffer> {
  compilerPromise ??= createCompiler();
  const compiler = await compilerPromise;
  try {
    return compiler.pdf(
      { mainFilePath: getAssetPath(templatePath), inputs: { data: JSON.stringify(data) } },
      { pdfTags: false },
    );
  } finally {
    // Typst memoises layout without a bound.
    compiler.evictCache(0);
  }
}
