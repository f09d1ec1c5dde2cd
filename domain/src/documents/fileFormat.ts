import { strFromU8 } from 'fflate';

type FileFormat =
  'pdf' | 'zip' | 'compound-file' | 'jpeg' | 'png' | 'webp' | 'wav' | 'heic' | 'iso-media' | 'other';

/** The PDF specification allows other data before the header, within the first 1024 bytes. */
const HEADER_LENGTH = 1024;

const SIGNATURES: [FileFormat, RegExp][] = [
  ['zip', /^PK\x03\x04/],
  ['compound-file', /^\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1/],
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n\x1a\n/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['wav', /^RIFF[^]{4}WAVE/],
  ['heic', /^[^]{4}ftyp(?:hei[cxms]|hev[cx]|mif1|msf1)/],
  ['iso-media', /^[^]{4}ftyp/],
  ['pdf', /%PDF-\d/],
];

/** Returns a string with one character per byte, so that string offsets are byte offsets. */
export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

/** Identifies a file by its signature. File names and declared MIME types are unreliable. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const header = decodeLatin1(bytes.subarray(0, HEADER_LENGTH));
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? 'other';
}
