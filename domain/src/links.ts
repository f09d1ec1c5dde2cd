/** The path of each public link. The app and the web pages answer the same paths. */
export const LINK_PATHS = {
  signIn: '/sign-in',
  join: '/join',
  verify: '/verify',
  privacy: '/privacy',
  checkArchive: '/check',
} as const;

export type AppLink =
  { type: 'signIn'; token: string } | { type: 'join'; code: string } | { type: 'verify'; token: string };

/** The token is in the fragment, so that no server or mail scanner receives it. */
export function createSignInLink(origin: string, token: string): string {
  return `${origin}${LINK_PATHS.signIn}#${token}`;
}

export function createJoinLink(origin: string, code: string): string {
  return `${origin}${LINK_PATHS.join}/${code}`;
}

export function createVerifyLink(origin: string, token: string): string {
  return `${origin}${LINK_PATHS.verify}/${token}`;
}

/** Parses a link that starts with one of `prefixes`, such as `https://example.com/` or `lanyard://`. */
export function parseAppLink(url: string, prefixes: string[]): AppLink | null {
  const prefix = prefixes.find((candidate) => url.startsWith(candidate));
  if (prefix === undefined) return null;

  const match = /^([a-z-]+)(?:\/([\w-]+))?\/?(?:\?[^#]*)?(?:#([\w-]+))?$/.exec(url.slice(prefix.length));
  if (!match) return null;

  const [, firstSegment, secondSegment, fragment] = match;
  const path = `/${firstSegment}`;
  if (path === LINK_PATHS.signIn && fragment) return { type: 'signIn', token: fragment };
  if (path === LINK_PATHS.join && secondSegment) return { type: 'join', code: secondSegment };
  if (path === LINK_PATHS.verify && secondSegment) return { type: 'verify', token: secondSegment };
  return null;
}
