import { strFromU8, unzipSync } from 'fflate';
import { LIMITS } from '../limits';
import { DocumentRefusedError } from './documentRefusal';

/** Word for the web names the main part `document2.xml`. */
const BODY_PART_NAME = /^word\/document\d*\.xml$/;
const PROPERTIES_PART_NAME = 'docProps/app.xml';
/** More than an A4 page of 9 pt text holds, so that an estimate from it never exceeds the real count. */
const MAX_CHARACTERS_PER_PAGE = 8000;

interface DocxPackage {
  bodyXml: string;
  propertiesXml: string;
}

export function readDocxPackage(bytes: Uint8Array): DocxPackage {
  let unzippedBytes = 0;
  const parts = unzipSync(bytes, {
    // fflate never writes past an entry's declared size, so the sum of those sizes bounds memory.
    filter: ({ name, originalSize }) => {
      unzippedBytes += originalSize;
      if (unzippedBytes > LIMITS.document.unzippedSizeBytes) {
        throw new DocumentRefusedError({ reason: 'too-large-unzipped' });
      }
      return BODY_PART_NAME.test(name) || name === PROPERTIES_PART_NAME;
    },
  });
  const body = Object.entries(parts).find(([name]) => BODY_PART_NAME.test(name))?.[1];
  if (!body) throw new DocumentRefusedError({ reason: 'unsupported-type', format: 'other' });
  return {
    bodyXml: strFromU8(body),
    propertiesXml: strFromU8(parts[PROPERTIES_PART_NAME] ?? new Uint8Array()),
  };
}

/**
 * A DOCX has no fixed pages, and its saved count can be missing or stale, so the page breaks and the
 * amount of text give lower bounds. Returns null when nothing indicates a count.
 */
export function countDocxPages({ bodyXml, propertiesXml }: DocxPackage): number | null {
  const savedCount = Number(/<(?:\w+:)?Pages>(\d+)</.exec(propertiesXml)?.[1] ?? 0);
  const breakCount = bodyXml.match(/<w:br [^<>]*w:type="page"/g)?.length ?? 0;
  let characterCount = 0;
  for (const [, text = ''] of bodyXml.matchAll(/<w:t(?: [^<>]*)?>([^<]*)/g)) characterCount += text.length;

  const lowerBound = Math.max(breakCount + 1, Math.ceil(characterCount / MAX_CHARACTERS_PER_PAGE));
  return savedCount === 0 && lowerBound === 1 ? null : Math.max(savedCount, lowerBound);
}
