import { writeFile } from 'node:fs/promises';

import { startDemoApi } from './demoApi';
import { seedDemoData } from './seedDemoData';

// `npm run dev` runs this with the functions' settings, and passes the path for the test logins.

const api = await startDemoApi();
await writeFile(process.argv[2]!, JSON.stringify(await seedDemoData(api)));
await api.stop();
