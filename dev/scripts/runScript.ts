import { SetupError } from '../stack/SetupError';

/** Runs a script's main function. A `SetupError` is printed as one line. */
export async function runScript(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
