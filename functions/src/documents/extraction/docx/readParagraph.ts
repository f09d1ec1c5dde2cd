import { DomUtils, type parseDocument } from 'htmlparser2';
import { cleanText } from '../cleanText';

export type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];
type XmlParent = XmlElement | ReturnType<typeof parseDocument>;

/** Marks a page break in a paragraph's text. XML cannot contain this character. */
export const PAGE_BREAK = '\f';

/** Deleted text, the legacy copy of a drawing, ruby guides and properties are not on the page. */
const SKIPPED_ELEMENTS = new Set(['w:del', 'w:moveFrom', 'mc:Fallback', 'w:rt', 'w:pPr', 'w:sdtPr']);

export function getChildElements(parent: XmlParent): XmlElement[] {
  return parent.children.filter(
    (child): child is XmlElement => 'attribs' in child && !SKIPPED_ELEMENTS.has(child.name),
  );
}

/** Returns the element at `path` below `element`. */
export function findProperty(element: XmlElement, ...path: string[]): XmlElement | undefined {
  return path.reduce<XmlElement | undefined>(
    (parent, name) => parent && DomUtils.getElementsByTagName(name, parent.children, false)[0],
    element,
  );
}

function isEnabled(toggle: XmlElement | undefined): boolean {
  return toggle !== undefined && !['0', 'false', 'off'].includes(toggle.attribs['w:val'] ?? '1');
}

function readInline(element: XmlElement): string {
  if (isEnabled(findProperty(element, 'w:rPr', 'w:vanish'))) return '';
  switch (element.name) {
    case 'w:t':
      return DomUtils.textContent(element).replaceAll('\n', ' ');
    case 'w:tab':
      return ' ';
    case 'w:noBreakHyphen':
      return '-';
    case 'w:sym':
      return String.fromCharCode(parseInt(element.attribs['w:char'] ?? '20', 16));
    case 'w:checkBox':
      return isEnabled(findProperty(element, 'w:checked') ?? findProperty(element, 'w:default')) ? '☒' : '☐';
    case 'w:lastRenderedPageBreak':
      return PAGE_BREAK;
    case 'w:br':
    case 'w:cr':
      return element.attribs['w:type'] === 'page' ? PAGE_BREAK : '\n';
    case 'w:p':
      // A text box nests paragraphs inside the paragraph that anchors it.
      return `\n${readParagraph(element)}\n`;
    default:
      return getChildElements(element).map(readInline).join('');
  }
}

/** Returns the paragraph's text with its line breaks and page breaks. */
export function readParagraph(paragraph: XmlElement): string {
  const section = findProperty(paragraph, 'w:pPr', 'w:sectPr');
  const endsPage = section && findProperty(section, 'w:type')?.attribs['w:val'] !== 'continuous';
  const startsPage = isEnabled(findProperty(paragraph, 'w:pPr', 'w:pageBreakBefore'));
  const text = getChildElements(paragraph).map(readInline).join('');
  return (startsPage ? PAGE_BREAK : '') + text + (endsPage ? PAGE_BREAK : '');
}

export function splitLines(text: string): string[] {
  return text.replaceAll(PAGE_BREAK, '').split('\n').map(cleanText).filter(Boolean);
}
