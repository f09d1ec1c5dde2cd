import { writeSync } from 'node:fs';
import { setLogFunction } from 'firebase-admin/firestore';

// Preloaded into a function process. It ends the process when a transaction holds its locks and has
// prepared its writes, and first prints the transaction's id as base64.

const REQUEST_LOG_PREFIX = 'Sending request: ';

setLogFunction((message) => {
  const [, requestJson] = message.split(REQUEST_LOG_PREFIX);
  const { writes, transaction } = JSON.parse(requestJson ?? '{}');
  if (!writes || !transaction) return;
  writeSync(process.stdout.fd, `\n${Buffer.from(transaction).toString('base64')}`);
  process.kill(process.pid, 'SIGKILL');
});
