import { strToU8, zipSync } from 'fflate';

export const DOCX_PAGE_BREAK = '<w:p><w:r><w:br w:type="page"/></w:r></w:p>';

export function buildParagraphXml(text: string): string {
  return `<w:p><w:r><w:t>${text}</w:t></w:r></w:p>`;
}

export function buildCellXml(text: string, propertiesXml = ''): string {
  return `<w:tc><w:tcPr>${propertiesXml}</w:tcPr>${text.split('\n').map(buildParagraphXml).join('')}</w:tc>`;
}

export function buildDocx(bodyXml: string, { savedPageCount }: { savedPageCount?: number } = {}): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const documentXml = `<?xml version="1.0"?><w:document xmlns:w="${namespace}"><w:body>${bodyXml}</w:body></w:document>`;
  return zipSync({
    'word/document.xml': strToU8(documentXml),
    ...(savedPageCount && {
      'docProps/app.xml': strToU8(`<Properties><Pages>${savedPageCount}</Pages></Properties>`),
    }),
  });
}
