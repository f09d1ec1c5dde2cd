import { formatInstant } from '@lanyard/domain/format';
import { LINK_PATHS } from '@lanyard/domain/links';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import { readAssetText } from '../pages/pageAssets';
import { createCheckpoint } from '../records/createCheckpoint';
import { renderInParts } from './renderInParts';
import type { ReportJob } from './reportJob';

/** Text, text that stands out in red, or a drawn signature. */
export type Cell = string | { alert: string } | { svg: string };

interface ReportTable {
  title: string;
  scopeLines: [label: string, value: string][];
  figures: [label: string, value: number][];
  /** `width` is a share of the page. */
  columns: { label: string; width: number }[];
  rows: Cell[][];
  emptyText: string;
  notes: string[];
}

const MAX_WORD_LENGTH = 16;
const LONG_WORD_PATTERN = new RegExp(
  `[\\p{Script=Latin}\\d\\p{P}\\p{S}]{${MAX_WORD_LENGTH}}(?=[\\p{Script=Latin}\\d\\p{P}\\p{S}]{4})`,
  'gu',
);

/** Typst never breaks inside a word, so a long one would run over the next column. */
function allowLineBreaks(cell: Cell): Cell {
  return typeof cell === 'string' && cell.length > MAX_WORD_LENGTH
    ? cell.replace(LONG_WORD_PATTERN, '$&\u200B')
    : cell;
}

/** Call it after reading the rows, so that the checkpoint whose fingerprint it prints covers them. */
export async function renderReportPdf(
  { context, organisation, scope, createdAt }: ReportJob,
  { rows, ...table }: ReportTable,
): Promise<Buffer> {
  const checkpoint = await createCheckpoint(context, organisation.id);
  const data = {
    ...table,
    figures: table.figures.map(([label, value]) => [label, value.toLocaleString('en-AU')]),
    organisationName: organisation.name,
    abn: organisation.abn && formatAbn(organisation.abn),
    createdAt: `${formatInstant(createdAt, 'en', 'dateTime', scope.timeZone)} (${scope.timeZone})`,
    checkpoint: checkpoint && { sequence: checkpoint.sequence, fingerprint: checkpoint.hash },
    checkerUrl: context.settings.publicOrigin + LINK_PATHS.checkArchive,
    logoSvg: readAssetText('pages/logo.svg'),
  };
  return renderInParts(
    data,
    rows.map((row) => row.map(allowLineBreaks)),
  );
}
