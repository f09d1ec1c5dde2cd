import type { CompileDocArgs, NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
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

/** Tags take more time and memory than the rest of a long table. */
const PDF_OPTIONS = { pdfTags: false };

/** Content that a template can read as if it were in `functions/assets/`, by relative path. */
type VirtualFiles = Record<string, Buffer>;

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

/** `render` is synchronous, so that concurrent requests never see each other's `files`. */
async function runCompiler<T>(render: (compiler: NodeCompiler) => T, files: VirtualFiles = {}): Promise<T> {
  compilerPromise ??= createCompiler();
  const compiler = await compilerPromise;
  try {
    for (const [path, content] of Object.entries(files)) compiler.mapShadow(getAssetPath(path), content);
    return render(compiler);
  } finally {
    compiler.resetShadow();
    // Typst memoises layout without a bound.
    compiler.evictCache(0);
  }
}

function getCompileArguments(templatePath: string, data: object): CompileDocArgs {
  return { mainFilePath: getAssetPath(templatePath), inputs: { data: JSON.stringify(data) } };
}

/**
 * Renders the Typst template at `templatePath`, relative to `functions/assets/`. The template receives `data`
 * as JSON and never as markup, so users' text stays text.
 */
export function renderPdf(templatePath: string, data: object, files?: VirtualFiles): Promise<Buffer> {
  return runCompiler((compiler) => compiler.pdf(getCompileArguments(templatePath, data), PDF_OPTIONS), files);
}

/** Like `renderPdf`. It also returns the value of the template's `<result>` metadata. */
export function renderPdfPart<Result>(templatePath: string, data: object) {
  return runCompiler((compiler) => {
    const compileArguments = getCompileArguments(templatePath, data);
    const [result]: [Result] = compiler.query(compileArguments, { selector: '<result>', field: 'value' });
    // The layout is memoised. A document from `compile` would keep its native memory until garbage collection.
    return { pdf: compiler.pdf(compileArguments, PDF_OPTIONS), result };
  });
}
