const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  nameLength: 100,
  /** Of any callable. The largest module has about 20,000 values. */
  request: { valueCount: 50_000, textLength: 10_000, depth: 32 },
  document: {
    sizeBytes: 25 * MB,
    pageCount: 40,
    unzippedSizeBytes: 200 * MB,
    pixelCount: 50_000_000,
    characterCount: 400_000,
  },
  module: {
    stepCount: 60,
    questionCount: 10,
    minOptionCount: 2,
    maxOptionCount: 4,
    languageCount: 30,
    stepBodyLength: 300,
    minPassMark: 50,
    defaultPassMark: 80,
    sizeBytes: MB,
  },
  photoSizeBytes: 25 * MB,
  videoSizeBytes: 100 * MB,
  narrationSizeBytes: 5 * MB,
  signatureSizeBytes: 8 * KB,
  /** Attempts and completions in one `submitRecords` request. */
  batchRecordCount: 20,
  reportRowCount: {
    csv: 50_000,
    pdf: 10_000,
    archive: 10_000,
    pdfWithSignatures: 1_000,
    outstanding: 10_000,
  },
  archiveMediaSizeBytes: 1024 * MB,
} as const;
