import { buildDocx, buildParagraphXml, DOCX_PAGE_BREAK } from '@lanyard/dev/testing/documents/buildDocx';
import { buildBlankImage } from '@lanyard/dev/testing/documents/buildImage';
import { buildTextPdf } from '@lanyard/dev/testing/documents/buildPdf';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { checkDocument } from './checkDocument';
import { findDocumentRefusal } from './documentRefusal';

function getRefusal(bytes: Uint8Array) {
  try {
    checkDocument(bytes);
    return null;
  } catch (error) {
    return findDocumentRefusal(error) ?? error;
  }
}

function buildCompoundFile(streamName: string): Uint8Array {
  return Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(streamName, 'utf16le')]);
}

describe('any file', () => {
  it('is refused when it is empty', () => {
    expect(getRefusal(new Uint8Array())).toEqual({ reason: 'empty' });
  });

  it('is refused with its size when it is over 25 MB', () => {
    expect(getRefusal(new Uint8Array(26_214_401))).toEqual({ reason: 'too-large', sizeBytes: 26_214_401 });
  });

  it('is refused when its content is of another type', () => {
    expect(getRefusal(strToU8('<html>Sign in to download</html>'))).toEqual({
      reason: 'unsupported-type',
      format: 'other',
    });
  });

  it('fails only with a refusal, whichever byte is corrupted', async () => {
    const files = [
      await buildTextPdf(2),
      buildDocx(buildParagraphXml('Text')),
      await buildBlankImage(8, 8).jpeg().toBuffer(),
    ];
    const property = fc.property(fc.constantFrom(...files), fc.nat(), fc.nat(255), (file, offset, byte) => {
      expect(getRefusal(new Uint8Array(file).with(offset % file.length, byte))).not.toBeInstanceOf(Error);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('a PDF', () => {
  it.each([true, false])('is accepted at 40 pages (useObjectStreams: %s)', async (useObjectStreams) => {
    expect(checkDocument(await buildTextPdf(40, { useObjectStreams }))).toEqual({
      format: 'pdf',
      pageCount: 40,
    });
  });

  it('is refused with its page count at 41 pages', async () => {
    expect(getRefusal(await buildTextPdf(41))).toEqual({ reason: 'too-many-pages', pageCount: 41 });
  });

  it('is counted by its latest revision', () => {
    const original =
      '%PDF-1.4\n1 0 obj<</Pages 2 0 R>>endobj\n2 0 obj<</Count 50>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';
    const update = '2 0 obj<</Count 3>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF';

    expect(checkDocument(strToU8(original + update)).pageCount).toBe(3);
  });

  it('is refused when its download was cut short', async () => {
    expect(getRefusal((await buildTextPdf(3)).subarray(0, 700))).toEqual({ reason: 'damaged' });
  });

  describe.each(['RC4-40', 'RC4-128', 'AES-128'] as const)('encrypted with %s', (algorithm) => {
    const encryption = { algorithm, allowWeakCryptography: true, ownerPassword: 'owner' };

    it('is refused when it needs a password to open', async () => {
      const pdf = await buildTextPdf(1, { encryption: { ...encryption, userPassword: 'user' } });

      expect(getRefusal(pdf)).toEqual({ reason: 'password-protected' });
    });

    it('is accepted when it has only an owner password', async () => {
      expect(getRefusal(await buildTextPdf(1, { encryption }))).toBeNull();
    });
  });
});

describe('a Word file', () => {
  it('has the page count that Word saved', () => {
    expect(checkDocument(buildDocx('', { savedPageCount: 7 }))).toEqual({ format: 'docx', pageCount: 7 });
  });

  it('is refused by its page breaks when the saved count is stale', () => {
    expect(getRefusal(buildDocx(DOCX_PAGE_BREAK.repeat(44), { savedPageCount: 1 }))).toEqual({
      reason: 'too-many-pages',
      pageCount: 45,
    });
  });

  it('is refused by its amount of text when no count is saved', () => {
    expect(getRefusal(buildDocx(buildParagraphXml('word '.repeat(80_000))))).toEqual({
      reason: 'too-many-pages',
      pageCount: 50,
    });
  });

  it('is refused when it declares more than 200 MB unzipped', () => {
    const docx = Buffer.from(zipSync({ 'word/media/image.png': new Uint8Array(400_000) }, { level: 0 }));
    const unzippedSizeOffset = docx.indexOf('PK\x01\x02') + 24;
    docx.writeUInt32LE(300_000_000, unzippedSizeOffset);

    expect(getRefusal(docx)).toEqual({ reason: 'too-large-unzipped' });
  });

  it('is told apart from a spreadsheet', () => {
    expect(getRefusal(zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }))).toEqual({
      reason: 'unsupported-type',
      format: 'other',
    });
  });

  it('is refused in the legacy format', () => {
    expect(getRefusal(buildCompoundFile('WordDocument'))).toEqual({
      reason: 'unsupported-type',
      format: 'legacy-word',
    });
  });

  it('is refused when it is encrypted', () => {
    expect(getRefusal(buildCompoundFile('EncryptedPackage'))).toEqual({ reason: 'password-protected' });
  });
});

describe('an image', () => {
  it.each(['jpeg', 'png', 'webp'] as const)('is one page as %s', async (format) => {
    expect(checkDocument(await buildBlankImage(40, 30).toFormat(format).toBuffer())).toEqual({
      format,
      pageCount: 1,
    });
  });

  it('is refused over 50 megapixels', async () => {
    const png = await buildBlankImage(1, 1).png().toBuffer();
    png.writeUInt32BE(9000, 16);
    png.writeUInt32BE(6000, 20);

    expect(getRefusal(png)).toEqual({ reason: 'too-many-pixels', megapixels: 54 });
  });
});

describe('a file at a limit', () => {
  async function buildPng(width: number, height: number, sizeBytes = 1000) {
    const png = Buffer.concat([await buildBlankImage(1, 1).png().toBuffer()], sizeBytes);
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    return png;
  }

  /** Declares the size of an added picture, so that the parts together unzip to `sizeBytes`. */
  function buildDocxOfUnzippedSize(sizeBytes: number) {
    const parts = unzipSync(buildDocx(buildParagraphXml('Wear a harness.')));
    const partsSizeBytes = Object.values(parts).reduce((total, part) => total + part.length, 0);
    const docx = Buffer.from(
      zipSync({ ...parts, 'word/media/image.png': new Uint8Array(400_000) }, { level: 0 }),
    );
    docx.writeUInt32LE(sizeBytes - partsSizeBytes, docx.lastIndexOf('PK\x01\x02') + 24);
    return docx;
  }

  it('is accepted at 25 MB', async () => {
    expect(getRefusal(await buildPng(1, 1, 26_214_400))).toBeNull();
  });

  it('is accepted at 50 megapixels', async () => {
    expect(getRefusal(await buildPng(10_000, 5000))).toBeNull();
  });

  it('is refused one row over 50 megapixels', async () => {
    expect(getRefusal(await buildPng(10_000, 5001))).toMatchObject({ reason: 'too-many-pixels' });
  });

  it('is accepted at 200 MB unzipped', () => {
    expect(getRefusal(buildDocxOfUnzippedSize(209_715_200))).toBeNull();
  });

  it('is refused one byte over 200 MB unzipped', () => {
    expect(getRefusal(buildDocxOfUnzippedSize(209_715_201))).toEqual({ reason: 'too-large-unzipped' });
  });
});
