import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';

export function hashText(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)));
}

/** Returns the hex SHA-256 of the value's RFC 8785 canonical JSON. */
export function hashJson(value: object): string {
  return hashText(canonicalize(value) as string);
}
