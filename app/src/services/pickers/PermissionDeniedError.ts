/** The user refused camera access. `scanner.openSettings()` opens the page that grants it. */
export class PermissionDeniedError extends Error {
  override readonly name = 'PermissionDeniedError';

  constructor() {
    super('The camera permission is denied');
  }
}
