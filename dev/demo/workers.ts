import type { DemoPerson } from './organisations';

/** `partial` has completed only the first module; `retried` failed each quiz once before passing. */
export type Progress = 'complete' | 'retried' | 'partial' | 'notStarted';

export interface DemoWorker extends DemoPerson {
  siteIndex: number;
  progress: Progress;
  /** When the worker joined the site and took their training. */
  daysAgo: number;
}

type WorkerRow = [name: string, language: string, siteIndex: number, progress: Progress, daysAgo: number];

function buildWorkers(rows: WorkerRow[]): DemoWorker[] {
  return rows.map(([name, language, siteIndex, progress, daysAgo]) => ({
    name,
    language,
    siteIndex,
    progress,
    daysAgo,
  }));
}

/** The worker of the test login, who has records from both organisations. */
export const TEST_WORKER: DemoPerson = { name: 'Minh Nguyễn', language: 'en' };

export const BUILDER_WORKERS = buildWorkers([
  ['张伟', 'zh-Hans', 0, 'complete', 41],
  ['Liam O’Brien', 'en', 0, 'complete', 350],
  ['Priya Sharma', 'hi', 0, 'complete', 28],
  ['محمد حداد', 'ar', 0, 'retried', 19],
  ['Jack Thompson', 'en', 0, 'notStarted', 12],
  ['김민준', 'ko', 0, 'complete', 9],
  ['Trần Văn Hùng', 'vi', 0, 'retried', 6],
  ['Sofia Rodríguez', 'es', 0, 'complete', 3],
  ['Gurpreet Singh', 'pa', 0, 'complete', 64],
  ['Chloe Martin', 'en', 0, 'partial', 2],
  ['João Pereira', 'pt', 0, 'complete', 1],
  ['Wiremu Parata', 'en', 0, 'complete', 0],
  ['Suharto', 'en', 0, 'complete', 120],
  ['Maria Santos', 'fil', 0, 'complete', 0],
  ['Bikash Gurung', 'ne', 1, 'complete', 33],
  ['Noah Wilson', 'en', 1, 'complete', 380],
  ['Lê Thị Mai', 'vi', 1, 'complete', 15],
  ['Sione Taufa', 'en', 1, 'retried', 8],
  ['Omar Khalil', 'ar', 1, 'notStarted', 4],
  ['Ella Robinson', 'en', 1, 'complete', 52],
  ['陳志明', 'zh-Hant', 1, 'complete', 1],
  ['Daniel Kovač', 'en', 1, 'partial', 21],
  ['Mateo Gómez', 'es', 2, 'complete', 75],
  ['Kirra Walker', 'en', 2, 'complete', 47],
  ['Harpreet Kaur', 'pa', 2, 'complete', 24],
  ['Ethan Clarke', 'en', 2, 'retried', 10],
  ['Alexandria Papadopoulos-Whitfield', 'en', 2, 'complete', 5],
  ['Ramon dela Cruz', 'fil', 2, 'notStarted', 0],
]);

export const LOGISTICS_WORKERS = buildWorkers([
  ['Aisha Rahman', 'en', 0, 'complete', 90],
  ['Phạm Quốc Bảo', 'vi', 0, 'complete', 37],
  ['Lachlan Murphy', 'en', 0, 'partial', 16],
  ['李娜', 'zh-Hans', 0, 'retried', 11],
  ['Anil Thapa', 'ne', 0, 'complete', 7],
  ['Grace Deng', 'en', 0, 'complete', 2],
  ['Tomás Silva', 'pt', 0, 'notStarted', 1],
  ['Ruby Anderson', 'en', 1, 'complete', 58],
  ['Rohan Patel', 'hi', 1, 'complete', 22],
  ['박서연', 'ko', 1, 'complete', 4],
  ['Cody Nelson', 'en', 1, 'notStarted', 14],
]);
