import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { inspectDocument } from '../documents/inspectDocument';

interface Sample {
  file: string;
  expected: string;
  language: string;
  pages: number | null;
  mustContain: string[];
  mustNotContain?: string[];
}

/** Follows the manifest's `phraseMatching`. */
function normalisePhrase(text: string, language: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, language === 'zh' ? '' : ' ');
}

async function findMismatches(directory: string, sample: Sample): Promise<string[]> {
  const { outcome, pageCount, text } = await inspectDocument(path.join(directory, sample.file));
  if (outcome !== sample.expected) return [`outcome is "${outcome}", expected "${sample.expected}"`];
  if (outcome !== 'accepted') return [];

  const containsPhrase = (phrase: string) =>
    normalisePhrase(text, sample.language).includes(normalisePhrase(phrase, sample.language));
  return [
    ...(sample.pages !== null && pageCount !== sample.pages
      ? [`pageCount is ${pageCount}, expected ${sample.pages}`]
      : []),
    ...sample.mustContain
      .filter((phrase) => !containsPhrase(phrase))
      .map((phrase) => `text lacks "${phrase}"`),
    ...(sample.mustNotContain ?? []).filter(containsPhrase).map((phrase) => `text contains "${phrase}"`),
  ];
}

const directory = process.env.SAMPLE_DOCUMENTS_DIRECTORY ?? '../shared/samples/documents';
const manifestPath = path.join(directory, 'manifest.json');

if (existsSync(manifestPath)) {
  const { files } = JSON.parse(await readFile(manifestPath, 'utf8')) as { files: Sample[] };
  for (const sample of files) {
    const mismatches = await findMismatches(directory, sample);
    console.log(
      mismatches.length === 0 ? `ok   ${sample.file}` : `FAIL ${sample.file}: ${mismatches.join('; ')}`,
    );
    if (mismatches.length > 0) process.exitCode = 1;
  }
} else {
  console.log(`No sample documents to check: ${manifestPath} does not exist.`);
}
