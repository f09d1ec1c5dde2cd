import { getPicture } from '@lanyard/domain/pictures/pictureLibrary';
import { readFileSync } from 'node:fs';
import { getAssetPath } from '../assets';

const textsByPath = new Map<string, string>();

/** Reads a file of `functions/assets/` once for each instance, without its indentation. */
export function readAssetText(relativePath: string): string {
  let text = textsByPath.get(relativePath);
  if (text === undefined) {
    text = readFileSync(getAssetPath(relativePath), 'utf8').replace(/\r?\n\s*/g, '\n');
    textsByPath.set(relativePath, text);
  }
  return text;
}

export function getPictureUri(pictureId: string | null): string {
  const svg = readAssetText(`pictures/${getPicture(pictureId).id}.svg`);
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
