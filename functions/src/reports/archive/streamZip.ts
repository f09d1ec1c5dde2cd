import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  path: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
  /** Media and documents are compressed already. */
  shouldCompress: boolean;
}

/** Yields a ZIP file. It reads an entry's next chunk only when the previous output has been taken. */
export async function* streamZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    output.push(chunk);
  });

  for await (const { path, chunks, shouldCompress } of entries) {
    const file = shouldCompress ? new ZipDeflate(path, { level: 1 }) : new ZipPassThrough(path);
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(chunk);
      yield* output.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
