import { bytesToHex } from '@noble/hashes/utils.js';
import { strFromU8, unzipSync } from 'fflate';
import { hashJson } from '../hash';
import type { Finding } from '../records/findings';
import { readSealedHash, type PublicKeys } from '../records/seals';
import { verifyRecordSet, type RecordSet } from '../records/verifyRecordSet';
import {
  getRecordsPath,
  listArchivedFiles,
  MANIFEST_PATH,
  manifestSchema,
  RECORD_SET_NAMES,
  SEAL_PATH,
  type ArchiveManifest,
} from './archiveFormat';

export interface FileFinding {
  path: string;
  problem: 'altered' | 'missing' | 'unlisted' | 'seal-invalid';
}

export interface ArchiveReport {
  manifest: ArchiveManifest;
  completionCount: number;
  fingerprint: string | null;
  /** Both lists are empty when nothing was altered. */
  fileFindings: FileFinding[];
  recordFindings: Finding[];
}

/** The bytes are not a ZIP file, or its manifest or records cannot be read. */
export class UnreadableArchiveError extends Error {}

/** Inflates one file at a time, because an archive can hold a gigabyte of video. */
function openZip(bytes: Uint8Array) {
  const paths: string[] = [];
  unzipSync(bytes, {
    filter({ name }) {
      if (!name.endsWith('/')) paths.push(name);
      return false;
    },
  });
  return {
    paths,
    readFile: (path: string) => unzipSync(bytes, { filter: ({ name }) => name === path })[path],
  };
}

type Zip = ReturnType<typeof openZip>;

function readArchive(bytes: Uint8Array) {
  try {
    const zip = openZip(bytes);
    const readText = (path: string) => strFromU8(zip.readFile(path) ?? new Uint8Array());
    const recordLists = RECORD_SET_NAMES.map((name) => [
      name,
      [...JSON.parse(readText(getRecordsPath(name)))],
    ]);
    const records = Object.fromEntries(recordLists) as RecordSet;
    return {
      zip,
      records,
      archivedFiles: listArchivedFiles(records.moduleVersions),
      manifest: manifestSchema.parse(JSON.parse(readText(MANIFEST_PATH))),
      seal: readText(SEAL_PATH).trim(),
    };
  } catch (cause) {
    throw new UnreadableArchiveError('bytes are not a readable audit archive', { cause });
  }
}

async function verifyFiles(
  zip: Zip,
  expectedFiles: { path: string; sha256: string }[],
): Promise<FileFinding[]> {
  const hashesByPath = new Map<string, string>();
  for (const path of zip.paths) {
    const content = zip.readFile(path) as Uint8Array<ArrayBuffer>;
    hashesByPath.set(path, bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content))));
  }

  const problemsByPath = new Map<string, FileFinding['problem']>();
  for (const { path, sha256 } of expectedFiles) {
    if (hashesByPath.get(path) !== sha256)
      problemsByPath.set(path, hashesByPath.has(path) ? 'altered' : 'missing');
  }
  // Each listed path accounts for one entry, so a second entry of the same name is unlisted too.
  const unmatchedPaths = new Set([MANIFEST_PATH, SEAL_PATH, ...expectedFiles.map(({ path }) => path)]);
  for (const path of zip.paths) {
    if (!unmatchedPaths.delete(path)) problemsByPath.set(path, 'unlisted');
  }
  return [...problemsByPath].map(([path, problem]) => ({ path, problem }));
}

/** `publicKeys` are the deployment's published keys. Nothing in the archive is trusted as a key. */
export async function verifyArchive(bytes: Uint8Array, publicKeys: PublicKeys): Promise<ArchiveReport> {
  const { zip, records, archivedFiles, manifest, seal } = readArchive(bytes);
  const listedFiles = Object.entries(manifest.files).map(([path, sha256]) => ({ path, sha256 }));
  const fileFindings = await verifyFiles(zip, [...listedFiles, ...archivedFiles]);

  const sealedHash = await readSealedHash('lanyard-archive', seal, publicKeys);
  if (sealedHash === null) fileFindings.unshift({ path: SEAL_PATH, problem: 'seal-invalid' });
  else if (sealedHash !== hashJson(manifest))
    fileFindings.unshift({ path: MANIFEST_PATH, problem: 'altered' });

  return {
    manifest,
    completionCount: records.completions.length,
    fingerprint: records.checkpoints.at(-1)?.hash ?? null,
    fileFindings,
    // An erasure must have been due when the archive was made, not merely by now.
    recordFindings: await verifyRecordSet(records, { publicKeys, now: new Date(manifest.createdAt) }),
  };
}
