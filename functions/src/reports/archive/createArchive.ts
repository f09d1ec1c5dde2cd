import { exportReport } from '@lanyard/domain/api/reports';
import { hashJson } from '@lanyard/domain/hash';
import { LIMITS } from '@lanyard/domain/limits';
import { LINK_PATHS } from '@lanyard/domain/links';
import {
  ARCHIVE_SCHEMA_VERSION,
  getRecordsPath,
  listArchivedFiles,
  MANIFEST_PATH,
  SEAL_PATH,
  type ArchiveManifest,
} from '@lanyard/domain/reports/archiveFormat';
import { createHash } from 'node:crypto';
import { createRefusal } from '../../core/feature';
import { getObjectStore } from '../../core/objectStore';
import { signHash } from '../../records/signing';
import { splitIntoChunks } from '../../records/batchedReads';
import { createCsv } from '../createCsv';
import { listScopeLines } from '../describeScope';
import type { ReportFile, ReportJob } from '../reportJob';
import { readArchiveRecords, type ArchiveRecords } from './readArchiveRecords';
import { streamZip, type ZipEntry } from './streamZip';

const RECORDS_PER_CHUNK = 200;

function createReadme({ context, organisation }: ReportJob): string {
  return [
    `Lanyard audit archive of ${organisation.name}`,
    '',
    `To check that nothing was altered, open ${context.settings.publicOrigin}${LINK_PATHS.checkArchive} and choose this ZIP file.`,
    'Take that address from a source that you trust, not only from this file.',
    '',
    'completions.csv  One row for each completion',
    'records/         The records as stored, with their receipts, events and checkpoints',
    'media/           The pictures, videos and narration that were taught',
    'documents/       The source documents of the modules',
    '',
  ].join('\r\n');
}

function createTextEntry(path: string, content: string | Buffer): ZipEntry {
  return { path, chunks: [Buffer.from(content)], shouldCompress: true };
}

/** Yields a JSON array with one record on each line. */
function* serialiseRecords(records: object[]): Generator<Uint8Array> {
  yield Buffer.from('[\n');
  for (const [index, chunk] of splitIntoChunks(records, RECORDS_PER_CHUNK).entries()) {
    yield Buffer.from((index === 0 ? '' : ',\n') + chunk.map((record) => JSON.stringify(record)).join(',\n'));
  }
  yield Buffer.from('\n]\n');
}

async function* listContentEntries(job: ReportJob, records: ArchiveRecords): AsyncGenerator<ZipEntry> {
  yield createTextEntry('README.txt', createReadme(job));
  yield createTextEntry('completions.csv', createCsv(records.completions));
  for (const [name, items] of Object.entries(records)) {
    yield { path: getRecordsPath(name), chunks: serialiseRecords(items), shouldCompress: true };
  }
  const store = getObjectStore(job.context);
  for (const { path, objectKey } of listArchivedFiles(records.moduleVersions)) {
    // A file that is gone from the store is left out, and the checker names it as missing.
    const body = (await store.getObject(objectKey))?.body;
    if (body) yield { path, chunks: body as unknown as AsyncIterable<Uint8Array>, shouldCompress: false };
  }
}

/** Hashes each entry as it passes, and ends with the manifest of those hashes and its seal. */
async function* listSealedEntries(job: ReportJob, records: ArchiveRecords): AsyncGenerator<ZipEntry> {
  const files: ArchiveManifest['files'] = {};

  async function* hashChunks({ path, chunks }: ZipEntry): AsyncGenerator<Uint8Array> {
    const hash = createHash('sha256');
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
    files[path] = hash.digest('hex');
  }
  for await (const entry of listContentEntries(job, records)) yield { ...entry, chunks: hashChunks(entry) };

  const manifest: ArchiveManifest = {
    schemaVersion: ARCHIVE_SCHEMA_VERSION,
    orgId: job.organisation.id,
    organisationName: job.organisation.name,
    createdAt: job.createdAt.toISOString(),
    scope: listScopeLines(job.scope),
    files,
  };
  yield createTextEntry(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  yield createTextEntry(SEAL_PATH, await signHash(job.context, 'lanyard-archive', hashJson(manifest)));
}

function assertMediaSize({ moduleVersions }: ArchiveRecords): void {
  const sizesByHash = new Map(
    moduleVersions.flatMap(({ media }) => media.map((file) => [file.sha256, file.sizeBytes])),
  );
  const sizeBytes = [...sizesByHash.values()].reduce((total, size) => total + size, 0);
  if (sizeBytes > LIMITS.archiveMediaSizeBytes) {
    throw createRefusal(
      exportReport,
      'archive-too-large',
      `media sizeBytes ${sizeBytes} exceeds ${LIMITS.archiveMediaSizeBytes}`,
    );
  }
}

export async function createArchive(job: ReportJob): Promise<ReportFile> {
  const records = await readArchiveRecords(job);
  assertMediaSize(records);
  return { rowCount: records.completions.length, content: streamZip(listSealedEntries(job, records)) };
}
