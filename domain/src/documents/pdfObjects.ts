import { unzlibSync } from 'fflate';
import { decodeLatin1 } from './fileFormat';

/** Object streams hold dictionaries only, so a larger one is not worth inflating on a phone. */
const MAX_OBJECT_STREAM_BYTES = 256 * 1024;

export function readInteger(dictionary: string, key: string): number | undefined {
  const match = new RegExp(`/${key}\\s+(-?\\d+)`).exec(dictionary);
  return match ? Number(match[1]) : undefined;
}

/** Returns the object number of the last `/key N G R` in `source`; an incremental update comes last. */
export function readReference(source: string, key: string): number | undefined {
  const match = [...source.matchAll(new RegExp(`/${key}\\s+(\\d+)\\s+\\d+\\s+R`, 'g'))].at(-1);
  return match ? Number(match[1]) : undefined;
}

/** Returns no content for an encrypted, invalid or oversize stream. */
function decodeStream(dictionary: string, data: Uint8Array): string {
  if (data.length > MAX_OBJECT_STREAM_BYTES) return '';
  try {
    return decodeLatin1(dictionary.includes('/FlateDecode') ? unzlibSync(data) : data);
  } catch {
    return '';
  }
}

function readObjectStream(dictionary: string, data: Uint8Array): [number, string][] {
  const content = decodeStream(dictionary, data);
  const firstOffset = readInteger(dictionary, 'First') ?? 0;
  const entries = [...content.slice(0, firstOffset).matchAll(/(\d+)\s+(\d+)/g)];
  return entries.map((entry, index) => {
    const nextOffset = Number(entries[index + 1]?.[2] ?? content.length);
    return [Number(entry[1]), content.slice(firstOffset + Number(entry[2]), firstOffset + nextOffset)];
  });
}

/**
 * Returns the source of each object by number, where a later definition replaces an earlier one. It
 * exists because every PDF library adds about a megabyte to the phone bundle; the server uses PDF.js.
 */
export function indexPdfObjects(bytes: Uint8Array, source: string): Map<number, string> {
  const objects = new Map<number, string>();
  const objectStart = /(\d{1,10})\s{1,4}\d{1,5}\s{1,4}obj/g;
  const bodyEnd = /endobj|stream\r?\n/g;

  for (let start = objectStart.exec(source); start; start = objectStart.exec(source)) {
    bodyEnd.lastIndex = objectStart.lastIndex;
    const end = bodyEnd.exec(source);
    if (!end) break;
    const body = source.slice(objectStart.lastIndex, end.index);
    objects.set(Number(start[1]), body);

    objectStart.lastIndex = end[0] === 'endobj' ? end.index : source.indexOf('endstream', end.index);
    if (objectStart.lastIndex < 0) break;
    if (!/\/Type\s*\/ObjStm/.test(body)) continue;

    const data = bytes.subarray(bodyEnd.lastIndex, objectStart.lastIndex);
    for (const [number, object] of readObjectStream(body, data)) objects.set(number, object);
  }
  return objects;
}
