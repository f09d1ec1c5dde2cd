import { md5 } from '@noble/hashes/legacy.js';
import { concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';
import { readInteger } from './pdfObjects';

const PASSWORD_PADDING = hexToBytes('28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a');
const STRING_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f', '\n': '' };

function unescapeLiteral(literal: string): string {
  return literal.replace(/\\(?:([0-7]{1,3})|([^]))/g, (_, octal: string | undefined, character: string) =>
    octal ? String.fromCharCode(parseInt(octal, 8)) : (STRING_ESCAPES[character] ?? character),
  );
}

/** Reads the last hexadecimal or literal string that follows the pattern `prefix`. */
function readString(source: string, prefix: string): Uint8Array {
  const pattern = new RegExp(`${prefix}\\s*(?:<([\\da-fA-F\\s]*)>|\\(((?:\\\\[^]|[^\\\\)])*)\\))`, 'g');
  const [, hexadecimal, literal = ''] = [...source.matchAll(pattern)].at(-1) ?? [];
  return hexadecimal ? hexToBytes(hexadecimal.replace(/\s/g, '')) : strToU8(unescapeLiteral(literal), true);
}

function applyRc4(key: Uint8Array, data: Uint8Array): Uint8Array {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (i: number, j: number) => ([state[i], state[j]] = [state[j]!, state[i]!]);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i]! + key[i % key.length]!) % 256;
    swap(i, j);
  }
  let j = 0;
  return data.map((byte, index) => {
    const i = (index + 1) % 256;
    j = (j + state[i]!) % 256;
    swap(i, j);
    return byte ^ state[(state[i]! + state[j]!) % 256]!;
  });
}

/**
 * Tests the empty user password against security handler revisions 2 to 4 (ISO 32000-1, algorithms 2, 4
 * and 5). Returns false for other revisions and irregular entries, which the server then judges.
 */
export function requiresPassword(encryption: string, source: string): boolean {
  const revision = readInteger(encryption, 'R') ?? 0;
  const ownerEntry = readString(encryption, '/O');
  const userEntry = readString(encryption, '/U');
  const fileId = readString(source, '/ID\\s*\\[');
  const isRegular = ownerEntry.length === 32 && userEntry.length === 32 && fileId.length === 16;
  if (revision < 2 || revision > 4 || !isRegular) return false;

  const keyBitCount = revision === 4 ? 128 : (readInteger(encryption, 'Length') ?? 40);
  const keyLength = revision === 2 ? 5 : keyBitCount / 8;
  const permissions = new Uint8Array(4);
  new DataView(permissions.buffer).setInt32(0, readInteger(encryption, 'P') ?? 0, true);
  const hasPlainMetadata = revision === 4 && /\/EncryptMetadata\s+false/.test(encryption);
  const metadataFlag = new Uint8Array(hasPlainMetadata ? 4 : 0).fill(0xff);

  const seed = concatBytes(PASSWORD_PADDING, ownerEntry, permissions, fileId, metadataFlag);
  let key = md5(seed).subarray(0, keyLength);
  let expected: Uint8Array;
  if (revision === 2) {
    expected = applyRc4(key, PASSWORD_PADDING);
  } else {
    for (let round = 0; round < 50; round++) key = md5(key).subarray(0, keyLength);
    expected = md5(concatBytes(PASSWORD_PADDING, fileId));
    for (let round = 0; round < 20; round++) {
      expected = applyRc4(
        key.map((byte) => byte ^ round),
        expected,
      );
    }
  }
  return expected.some((byte, index) => byte !== userEntry[index]);
}
