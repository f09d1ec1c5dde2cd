import { existsSync } from 'node:fs';
import path from 'node:path';
import { inspectDocument } from '../documents/inspectDocument';

// npm runs a script in the package's directory and keeps the caller's in INIT_CWD.
const [fileArgument] = process.argv.slice(2);
const filePath = fileArgument && path.resolve(process.env.INIT_CWD ?? '.', fileArgument);

if (filePath && existsSync(filePath)) {
  console.log(JSON.stringify(await inspectDocument(filePath), null, 2));
} else {
  console.error(filePath ? `File not found: ${filePath}` : 'Usage: npm run inspect-document -- FILE');
  process.exitCode = 2;
}
