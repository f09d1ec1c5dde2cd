import { drawObject } from '@cantoo/pdf-lib';
import {
  buildCellXml,
  buildDocx,
  buildParagraphXml,
  DOCX_PAGE_BREAK,
} from '@lanyard/dev/testing/documents/buildDocx';
import { buildBlankImage, buildScan } from '@lanyard/dev/testing/documents/buildImage';
import {
  buildPdf,
  buildTextPdf,
  drawLines,
  drawTable,
  type PageWriter,
} from '@lanyard/dev/testing/documents/buildPdf';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { extractDocument } from './extractDocument';

const HAZARD_ROWS = [
  ['Task', 'Hazard', 'Controls'],
  ['Use a ladder', 'Falling from\nthe ladder', 'Face the ladder.\nHold on with both hands.'],
  ['Cut timber', 'Flying chips', 'Wear safety glasses.'],
];
const HAZARD_LINES = [
  '| Task | Hazard | Controls |',
  '| Use a ladder | Falling from the ladder | Face the ladder. • Hold on with both hands. |',
  '| Cut timber | Flying chips | Wear safety glasses. |',
];
const SCAN_TEXT =
  'Wear a hard hat at all times.\nKeep clear of moving plant.\nReport every injury to your supervisor.';

async function extractTexts(bytes: Uint8Array): Promise<string[]> {
  return (await extractDocument(bytes)).map((page) => page.text);
}

describe('a PDF', () => {
  it('keeps page numbers', async () => {
    expect((await extractDocument(await buildTextPdf(3)))[2]).toEqual({
      pageNumber: 3,
      text: 'Page 3 says that you must wear a hard hat on site.',
      usedOcr: false,
    });
  });

  it.each([true, false])('keeps each hazard with its controls (hasBorders: %s)', async (hasBorders) => {
    const pdf = await buildPdf([(page) => drawTable(page, HAZARD_ROWS, { hasBorders })]);

    expect(await extractTexts(pdf)).toEqual([HAZARD_LINES.join('\n')]);
  });

  it('joins a row that a page break cuts', async () => {
    const remainder = [
      ['', '', 'Clamp the timber to the bench.'],
      ['Drill steel', 'Hot swarf', 'Wear gloves.'],
    ];
    const [first, second] = await extractTexts(
      await buildPdf([(page) => drawTable(page, HAZARD_ROWS), (page) => drawTable(page, remainder)]),
    );

    expect(first).toContain('| Flying chips | Wear safety glasses. • Clamp the timber to the bench. |');
    expect(second).toBe('| Drill steel | Hot swarf | Wear gloves. |');
  });

  it('reads columns in order, under their heading', async () => {
    const pdf = await buildPdf([
      (page) => {
        drawLines(
          page,
          ['Then test the circuit to prove that it is', 'dead before you touch any conductor.'],
          { left: 260, top: 70 },
        );
        drawLines(
          page,
          ['Switch off the supply at the main board', 'and fit your own padlock to the switch.'],
          { top: 70 },
        );
        drawLines(page, ['How to isolate a circuit before you work on it'], { size: 18 });
      },
    ]);

    expect((await extractTexts(pdf))[0]?.split('\n')).toEqual([
      '# How to isolate a circuit before you work on it',
      'Switch off the supply at the main board and fit your own padlock to the switch.',
      'Then test the circuit to prove that it is dead before you touch any conductor.',
    ]);
  });

  it('is refused when AES-256 encryption needs a password', async () => {
    const pdf = await buildTextPdf(1, { encryption: { algorithm: 'AES-256', userPassword: 'user' } });

    await expect(extractDocument(pdf)).rejects.toMatchObject({
      parameters: { reason: 'password-protected' },
    });
  });

  it('is refused when its encrypted page tree has 41 pages', async () => {
    const pdf = await buildTextPdf(41, { encryption: { ownerPassword: 'owner' } });

    await expect(extractDocument(pdf)).rejects.toMatchObject({
      parameters: { reason: 'too-many-pages', pageCount: 41 },
    });
  });
});

describe('a Word file', () => {
  it('starts a page at each break', async () => {
    const renderedBreak = '<w:p><w:r><w:lastRenderedPageBreak/><w:t>Second</w:t></w:r></w:p>';

    expect(
      await extractTexts(buildDocx(buildParagraphXml('First') + DOCX_PAGE_BREAK + renderedBreak)),
    ).toEqual(['First', 'Second']);
  });

  it('repeats a merged task cell in each of its rows', async () => {
    const first =
      buildCellXml('Cut timber', '<w:vMerge w:val="restart"/>') +
      buildCellXml('Noise') +
      buildCellXml('Earmuffs');
    const second =
      buildCellXml('', '<w:vMerge/>') + buildCellXml('Dust') + buildCellXml('P2 mask\nExtraction');

    expect(
      await extractTexts(buildDocx(`<w:tbl><w:tr>${first}</w:tr><w:tr>${second}</w:tr></w:tbl>`)),
    ).toEqual(['| Cut timber | Noise | Earmuffs |\n| Cut timber | Dust | P2 mask • Extraction |']);
  });

  it('keeps inserted text and drops deleted text', async () => {
    const changes =
      '<w:p><w:del><w:r><w:delText>3 m</w:delText></w:r></w:del><w:ins><w:r><w:t>2 m</w:t></w:r></w:ins></w:p>';

    expect(await extractTexts(buildDocx(changes))).toEqual(['2 m']);
  });

  it('drops hidden text, which the admin cannot see in Word', async () => {
    const hidden =
      '<w:p><w:r><w:rPr><w:vanish/></w:rPr><w:t>Hidden</w:t></w:r><w:r><w:t>Shown</w:t></w:r></w:p>';

    expect(await extractTexts(buildDocx(hidden))).toEqual(['Shown']);
  });
});

describe('a scan', () => {
  it.each([90, 180])('is read when it is turned by %i degrees', async (rotation) => {
    expect(await extractTexts(await buildScan(SCAN_TEXT, { rotation }))).toEqual([SCAN_TEXT]);
  });

  it('is read in Simplified Chinese', async () => {
    const [text] = await extractTexts(
      await buildScan('进入施工现场必须佩戴安全帽。\n高处作业必须系好安全带。'),
    );

    expect(text).toContain('进入施工现场必须佩戴安全');
  });

  it('is read inside a PDF, with progress', async () => {
    const writeScan: PageWriter = async (page, document) =>
      page.drawImage(await document.embedJpg(new Uint8Array(await buildScan(SCAN_TEXT))), {
        width: 420,
        height: 595,
      });
    const onProgress = vi.fn();

    const pages = await extractDocument(
      await buildPdf([(page) => drawTable(page, HAZARD_ROWS), writeScan]),
      onProgress,
    );

    expect(pages[1]).toEqual({ pageNumber: 2, text: SCAN_TEXT, usedOcr: true });
    expect(onProgress.mock.calls).toEqual([[{ completedPageCount: 0, pageCount: 1 }]]);
  });

  it('is read inside a PDF that stores one bit a pixel', async () => {
    const { data, info } = await sharp(await buildScan(SCAN_TEXT))
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const bits = Uint8Array.from({ length: data.length / 8 }, (_, index) =>
      data.subarray(index * 8, index * 8 + 8).reduce((byte, grey) => byte * 2 + Number(grey > 128), 0),
    );
    const writeScan: PageWriter = (page, { context }) => {
      const image = context.flateStream(bits, {
        Subtype: 'Image',
        Width: info.width,
        Height: info.height,
        ColorSpace: 'DeviceGray',
        BitsPerComponent: 1,
      });
      page.pushOperators(drawObject(page.node.newXObject('Scan', context.register(image))));
    };

    expect(await extractTexts(await buildPdf([writeScan]))).toEqual([SCAN_TEXT]);
  });

  it('has no text when it is blank', async () => {
    expect(await extractTexts(await buildBlankImage(600, 800).png().toBuffer())).toEqual(['']);
  });

  it('is refused when its pixel data is truncated', async () => {
    const scan = await buildScan(SCAN_TEXT);

    await expect(extractDocument(scan.subarray(0, scan.length / 2))).rejects.toMatchObject({
      parameters: { reason: 'damaged' },
    });
  });
});
