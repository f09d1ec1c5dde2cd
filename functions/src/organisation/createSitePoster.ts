import { createSitePoster } from '@lanyard/domain/api/organisation';
import { getTextDirection, LANGUAGES } from '@lanyard/domain/languages';
import { createJoinLink } from '@lanyard/domain/links';
import { requireSiteManager } from '../core/access';
import { getDocument } from '../core/documents';
import { defineHandler } from '../core/feature';
import { getTranslator, resolveLanguage } from '../locales/translate';
import { renderPdf } from '../pdf/renderPdf';
import { getActiveGroup } from './groups';
import { getActiveSiteCode } from './siteCodes';

const POSTER_LANGUAGE_COUNT = 7;

/** The organisation's language, then the most spoken ones that have a translation. */
function listTranslations(defaultLanguage: string) {
  const languages = new Set([defaultLanguage, ...LANGUAGES.map(({ code }) => code)].map(resolveLanguage));
  return [...languages].slice(0, POSTER_LANGUAGE_COUNT).map((language) => {
    const translate = getTranslator(language);
    return {
      direction: getTextDirection(language),
      title: translate('poster.title'),
      scan: translate('poster.scan'),
      learn: translate('poster.learn'),
      sign: translate('poster.sign'),
      codeLabel: translate('poster.codeLabel'),
    };
  });
}

/** Level Q still scans with a quarter of the code torn or muddy. */
async function createQrCodeSvg(text: string): Promise<string> {
  const { default: qrCode } = await import('qrcode');
  return qrCode.toString(text, { type: 'svg', errorCorrectionLevel: 'Q', margin: 2 });
}

export const createSitePosterHandler = defineHandler(
  createSitePoster,
  async ({ orgId, siteId }, context) => {
    await requireSiteManager(context, orgId, siteId);
    const site = await getActiveGroup(context.collections.sites.doc(siteId), orgId);
    const organisation = await getDocument(context.collections.organisations.doc(orgId));
    const code = await getActiveSiteCode(context, siteId);

    const pdf = await renderPdf('organisation/poster.typ', {
      organisationName: organisation.name,
      siteName: site.name,
      code,
      qrCodeSvg: await createQrCodeSvg(createJoinLink(context.settings.publicOrigin, code)),
      translations: listTranslations(organisation.defaultLanguage),
    });
    return { pdfBase64: pdf.toString('base64') };
  },
  { memory: '1GiB' },
);
