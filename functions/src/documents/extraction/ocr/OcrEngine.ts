import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TextBlock } from '@lanyard/domain/documents/pageText';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM, type Line, type Page, type Worker } from 'tesseract.js';
import { getPackageFilePath } from '../../../assets';
import type { TextRun } from '../layout/geometry';
import { readPageLayout } from '../layout/readingOrder';
import { findRasterRules } from './findRasterRules';

const LANGUAGES = ['eng', 'chi_sim'];
const PARAMETERS = { tessedit_pageseg_mode: PSM.AUTO, user_defined_dpi: '220' };
const ROTATIONS = [0, 90, 270, 180];
/** The long side of an A4 page, in points and in pixels at about 220 dpi. */
const PAGE_POINTS = 842;
const PAGE_PIXELS = 2600;
/** The side of the central square on which each rotation is tried. */
const SAMPLE_PIXELS = 900;

const MIN_LINE_CONFIDENCE = 45;
const HIGH_CONFIDENCE = 80;
/** Fewer confidently read characters than this is noise in a photo, not a document. */
const MIN_CHARACTER_COUNT = 12;

async function startWorker(): Promise<Worker> {
  // Each language is its own npm package, and Tesseract reads all of them from one directory.
  const langPath = await mkdtemp(path.join(tmpdir(), 'lanyard-ocr-'));
  try {
    for (const language of LANGUAGES) {
      const fileName = `${language}.traineddata.gz`;
      const source = getPackageFilePath(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
      await copyFile(source, path.join(langPath, fileName));
    }
    // Without errorHandler, a failed job also throws outside its promise and ends the process.
    const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
      langPath,
      cacheMethod: 'none',
      errorHandler: () => undefined,
    });
    await worker.setParameters(PARAMETERS);
    return worker;
  } finally {
    await rm(langPath, { recursive: true });
  }
}

/** Tesseract also reads vertical lines, but their positions are useless for the layout. */
function getHorizontalLines(page: Page): Line[] {
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(
      ({ bbox, confidence }) =>
        confidence >= MIN_LINE_CONFIDENCE && (bbox.x1 - bbox.x0) * 2 > bbox.y1 - bbox.y0,
    );
}

function countConfidentCharacters(page: Page): number {
  return getHorizontalLines(page)
    .flatMap((line) => line.words)
    .filter((word) => word.confidence >= HIGH_CONFIDENCE)
    .reduce((sum, word) => sum + (word.text.match(/\p{L}/gu)?.length ?? 0), 0);
}

function isChinese(text: string): boolean {
  return (text.match(/\p{Script=Han}/gu)?.length ?? 0) > (text.match(/[a-z]/gi)?.length ?? 0) / 3;
}

function createRuns(line: Line, pointsPerPixel: number): TextRun[] {
  const fontSize = line.rowAttributes.rowHeight * pointsPerPixel;
  const baseline = ((line.baseline.y0 + line.baseline.y1) / 2) * pointsPerPixel;
  return line.words
    .filter((word) => !/^[|_[\]]+$/.test(word.text))
    .map((word) => ({
      // The trailing space separates words whose boxes touch; Chinese has none.
      text: /\p{Script=Han}$/u.test(word.text) ? word.text : `${word.text} `,
      fontSize,
      left: word.bbox.x0 * pointsPerPixel,
      right: word.bbox.x1 * pointsPerPixel,
      top: baseline - fontSize * 0.75,
      bottom: baseline + fontSize * 0.15,
    }));
}

/** Recognises the pages of one document. The worker thread starts at the first page; call `close` after the last. */
export class OcrEngine {
  private worker?: Worker;
  private isChineseOnly = false;

  async recognizePage(image: Sharp): Promise<TextBlock[]> {
    const worker = (this.worker ??= await startWorker());
    const page = await image
      .flatten({ background: 'white' })
      .greyscale()
      .resize(PAGE_PIXELS, PAGE_PIXELS, { fit: 'inside' })
      .png({ compressionLevel: 1 })
      .toBuffer();
    const upright = await sharp(page)
      .rotate(await this.detectRotation(worker, page))
      .toBuffer();
    const data = await this.recognizeInBestLanguage(worker, upright);
    if (countConfidentCharacters(data) < MIN_CHARACTER_COUNT) return [];

    const pointsPerPixel = PAGE_POINTS / PAGE_PIXELS;
    const deskewed = Buffer.from(data.imageGrey?.split(',')[1] ?? '', 'base64');
    const runs = getHorizontalLines(data).flatMap((line) => createRuns(line, pointsPerPixel));
    return readPageLayout(runs, await findRasterRules(deskewed, pointsPerPixel));
  }

  async close(): Promise<void> {
    await this.worker?.terminate();
  }

  /** With both models loaded, Tesseract reads some Chinese words as Latin letters. */
  private async recognizeInBestLanguage(worker: Worker, page: Buffer): Promise<Page> {
    const recognize = async () =>
      (await worker.recognize(page, { rotateAuto: true }, { blocks: true, imageGrey: true })).data;
    const result = await recognize();
    if (isChinese(result.text) === this.isChineseOnly) return result;

    this.isChineseOnly = !this.isChineseOnly;
    await worker.reinitialize(this.isChineseOnly ? 'chi_sim' : LANGUAGES.join('+'));
    await worker.setParameters(PARAMETERS);
    return recognize();
  }

  /** Tesseract's orientation detection needs its legacy models, so each rotation is tried on a sample. */
  private async detectRotation(worker: Worker, page: Buffer): Promise<number> {
    const sample = await cropSample(page);
    let best = { rotation: 0, characterCount: 0 };
    for (const rotation of ROTATIONS) {
      const { data } = await worker.recognize(
        await sharp(sample).rotate(rotation).toBuffer(),
        {},
        { blocks: true },
      );
      const characterCount = countConfidentCharacters(data);
      if (characterCount >= MIN_CHARACTER_COUNT * 3 && data.confidence >= HIGH_CONFIDENCE) return rotation;
      if (characterCount > best.characterCount) best = { rotation, characterCount };
    }
    return best.rotation;
  }
}

/** Crops the centre of the printed area, since a short document leaves the centre of its page blank. */
async function cropSample(page: Buffer): Promise<Buffer> {
  const { data, info } = await sharp(page).trim({ threshold: 80 }).toBuffer({ resolveWithObject: true });
  const width = Math.min(SAMPLE_PIXELS, info.width);
  const height = Math.min(SAMPLE_PIXELS, info.height);
  const left = Math.floor((info.width - width) / 2);
  const top = Math.floor((info.height - height) / 2);
  return sharp(data)
    .extract({ left, top, width, height })
    .extend({ top: 30, bottom: 30, left: 30, right: 30, background: 'white' })
    .toBuffer();
}
