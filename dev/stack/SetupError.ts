/** A problem that the developer can fix. Scripts print its message without a stack trace. */
export class SetupError extends Error {}
