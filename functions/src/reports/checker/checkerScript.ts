// Runs in the auditor's browser. Text from an archive is only ever set as text, never as markup.
import { formatInstant } from '@lanyard/domain/format';
import type { Problem, RecordType } from '@lanyard/domain/records/findings';
import { createPublicKeys, PUBLIC_KEYS_PATH } from '@lanyard/domain/records/seals';
import {
  UnreadableArchiveError,
  verifyArchive,
  type ArchiveReport,
  type FileFinding,
} from '@lanyard/domain/reports/verifyArchive';

const MAX_SHOWN_FINDING_COUNT = 200;

const RECORD_NAMES: Record<RecordType, string> = {
  completion: 'Completion',
  attempt: 'Quiz attempt',
  moduleVersion: 'Module version',
  auditEvent: 'Audit event',
  checkpoint: 'Checkpoint',
};

const PROBLEM_TEXTS: Record<Problem | FileFinding['problem'], string> = {
  altered: 'was changed',
  missing: 'is missing',
  unlisted: 'was added',
  'not-in-log': 'is not in the audit log',
  'seal-invalid': 'was not signed with a published key',
  'signature-altered': "has a changed or missing worker's signature",
  'status-mismatch': 'has a status that disagrees with the audit log',
  'erased-early': 'had personal details erased before retention ended',
  'copy-mismatch': 'differs from its stored copy',
};

const input = document.getElementById('archive') as HTMLInputElement;
const result = document.getElementById('result') as HTMLElement;

function createElement(tagName: string, ...children: (string | Node)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}

function showResult(outcome: 'checking' | 'passed' | 'failed', heading: string, ...details: Node[]): void {
  result.hidden = false;
  result.dataset.outcome = outcome;
  result.replaceChildren(createElement('h2', heading), ...details);
}

function showReport({
  manifest,
  completionCount,
  fingerprint,
  fileFindings,
  recordFindings,
}: ArchiveReport): void {
  const problems = [
    ...recordFindings.map(
      ({ recordType, recordId, label, problem }) =>
        `${RECORD_NAMES[recordType]} ${recordId}${label ? ` (${label})` : ''} ${PROBLEM_TEXTS[problem]}.`,
    ),
    ...fileFindings.map(({ path, problem }) => `The file ${path} ${PROBLEM_TEXTS[problem]}.`),
  ];
  if (problems.length > 0) {
    const items = problems.slice(0, MAX_SHOWN_FINDING_COUNT).map((text) => createElement('li', text));
    showResult(
      'failed',
      'This archive failed the check',
      createElement('p', `Problems found: ${problems.length}`),
      createElement('ul', ...items),
    );
    return;
  }

  const facts: [string, string][] = [
    ['Organisation', manifest.organisationName],
    ['Completions', completionCount.toLocaleString('en-AU')],
    ...manifest.scope,
    ['Exported', formatInstant(manifest.createdAt, 'en', 'dateTime')],
    ['Latest fingerprint', fingerprint ?? 'None'],
  ];
  const terms = facts.flatMap(([label, value]) => [createElement('dt', label), createElement('dd', value)]);
  showResult('passed', 'Nothing in this archive was altered', createElement('dl', ...terms));
}

async function checkFile(file: File): Promise<void> {
  showResult('checking', 'Checking…');
  input.disabled = true;
  try {
    const publicKeys = createPublicKeys(await (await fetch(PUBLIC_KEYS_PATH)).json());
    showReport(await verifyArchive(new Uint8Array(await file.arrayBuffer()), publicKeys));
  } catch (error) {
    if (error instanceof UnreadableArchiveError) {
      showResult(
        'failed',
        'This is not a complete audit archive',
        createElement('p', 'Choose the ZIP file exactly as it was exported from Lanyard.'),
      );
    } else {
      showResult(
        'failed',
        'The check could not finish',
        createElement(
          'p',
          'Check your connection and use an up-to-date browser. Do not rely on this archive until it passes.',
        ),
      );
    }
  } finally {
    input.disabled = false;
  }
}

input.addEventListener('change', () => {
  const file = input.files?.[0];
  if (file) void checkFile(file);
});
