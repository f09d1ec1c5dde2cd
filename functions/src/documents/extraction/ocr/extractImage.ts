import { DocumentRefusedError } from '@lanyard/domain/documents/documentRefusal';
import sharp from 'sharp';
import type { PageContent, ProgressListener } from '../extractionTypes';
import { OcrEngine } from './OcrEngine';

export async function extractImage(bytes: Uint8Array, onProgress: ProgressListener): Promise<PageContent[]> {
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch((error: unknown) => {
      throw new DocumentRefusedError({ reason: 'damaged' }, { cause: error });
    });
  await onProgress({ completedPageCount: 0, pageCount: 1 });
  const engine = new OcrEngine();
  try {
    const { width, height, channels } = info;
    return [
      {
        blocks: await engine.recognizePage(sharp(data, { raw: { width, height, channels } })),
        usedOcr: true,
      },
    ];
  } finally {
    await engine.close();
  }
}
