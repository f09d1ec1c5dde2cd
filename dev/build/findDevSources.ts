/** Matches the dev/ and e2e/ workspaces, test files, and test helpers in any workspace. */
const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|e2e)\/|@lanyard\/dev\/|\/testing\/|\.test\.tsx?$/;

/** Returns those of a bundle's source paths that must not ship. Paths start at the repository root. */
export function findDevSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(
    (sourcePath) => !/node_modules\/(?!@lanyard\/)/.test(sourcePath) && DEV_SOURCE_PATTERN.test(sourcePath),
  );
}

export function assertNoDevSources(bundleName: string, sourcePaths: string[]): void {
  const devSources = findDevSources(sourcePaths);
  if (devSources.length > 0) {
    throw new Error(`The ${bundleName} bundle contains development code: ${devSources.join(', ')}`);
  }
}
