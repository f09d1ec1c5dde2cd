import { createCertificate } from '@lanyard/domain/api/passport';
import type { Completion } from '@lanyard/domain/entities/completion';
import { type SignatureContent } from '@lanyard/domain/entities/signature';
import { formatDate, formatInstant } from '@lanyard/domain/format';
import { getLanguage, getTextDirection } from '@lanyard/domain/languages';
import { formatAbn } from '@lanyard/domain/organisation/abn';
import { getStanding, type Standing } from '@lanyard/domain/passport/standing';
import { getPicture } from '@lanyard/domain/pictures/pictureLibrary';
import { requireAdmin } from '../core/access';
import { getDocument } from '../core/documents';
import { createRefusal, defineHandler } from '../core/feature';
import { readAssetText } from '../pages/pageAssets';
import { renderPdf } from '../pdf/renderPdf';
import { renderSignatureSvg } from '../pdf/renderSignatureSvg';
import { getRecordCollections } from '../records/collections';
import { checkRecords } from './checkRecords';
import { STATUS_LABELS } from './statusLabels';

function describeSignature(content: SignatureContent) {
  if (content.type === 'typed') return { typedName: content.name, svg: null };
  return { typedName: null, svg: renderSignatureSvg(content, 3) };
}

function listFacts(completion: Completion, { status, validUntil }: Standing) {
  const { englishName } = getLanguage(completion.language);
  const openValidity = status === 'current' ? 'No expiry set' : 'No longer valid';
  const facts = {
    Completed: formatDate(completion.completedDate, 'en'),
    'Valid until': validUntil ? formatDate(validUntil, 'en') : openValidity,
    'Quiz score': `${completion.scorePct}%`,
    Version: String(completion.version),
    Language:
      completion.translationState === 'machine' ? `${englishName} (unreviewed translation)` : englishName,
    Site: completion.siteName,
  };
  return Object.entries(facts).filter(([, value]) => value !== null);
}

function describeCertificate(
  completion: Completion,
  standing: Standing,
  signature: SignatureContent,
  now: Date,
) {
  const { id, workerName, companyName, moduleTitle, organisationName, creatorEmailDomain, abn } = completion;
  return {
    id,
    workerName,
    companyName,
    moduleTitle,
    organisationName,
    creatorEmailDomain,
    abn: abn && formatAbn(abn),
    isSelfIssued: completion.isSelfIssued,
    isCurrent: standing.status === 'current',
    statusLabel: STATUS_LABELS[standing.status],
    facts: listFacts(completion, standing),
    declaration: completion.declaration,
    declarationDirection: getTextDirection(completion.language),
    signature: describeSignature(signature),
    signedAt: formatInstant(completion.completedAt, 'en', 'dateTime', completion.timeZone),
    checkedOn: formatInstant(now, 'en', 'long', completion.timeZone),
    pictureSvg: readAssetText(`pictures/${getPicture(completion.pictureId).id}.svg`),
    logoSvg: readAssetText('pages/logo.svg'),
  };
}

export const createCertificateHandler = defineHandler(
  createCertificate,
  async ({ completionId }, context) => {
    const { completions, signatures } = getRecordCollections(context);
    const completion = { ...(await getDocument(completions.doc(completionId))), id: completionId };
    if (completion.userId !== context.userId) await requireAdmin(context, completion.orgId);
    if (completion.userId === null) {
      throw createRefusal(
        createCertificate,
        'record-pseudonymised',
        `completionId "${completionId}" names nobody`,
      );
    }

    const [record] = await checkRecords(context, completion.userId, [completion]);
    if (!record?.isIntact) {
      throw createRefusal(
        createCertificate,
        'record-unverified',
        `completionId "${completionId}" failed its check`,
      );
    }
    const now = context.getNow();
    const { content } = await getDocument(signatures.doc(completionId));
    const data = describeCertificate(completion, getStanding(completion, record.terms, now), content, now);
    const pdf = await renderPdf('passport/certificate.typ', data);
    return { pdfBase64: pdf.toString('base64') };
  },
  { memory: '1GiB' },
);
