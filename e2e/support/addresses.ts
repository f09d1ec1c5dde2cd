import { LOOPBACK_HOST } from '@lanyard/dev/stack/constants';
import { getTestPorts } from '@lanyard/dev/stack/ports';

export const ports = getTestPorts('e2e');
export const previewOrigin = `http://${LOOPBACK_HOST}:${ports.preview}`;
/** The origin of the callables, the public pages and every emailed link. */
export const publicOrigin = `http://${LOOPBACK_HOST}:${ports.functions}`;

/** Returns the preview's address for a public link, which a phone would hand to the app. */
export function toAppLink(publicLink: string): string {
  return publicLink.replace(publicOrigin, previewOrigin);
}
