import { renderPdf, renderPdfPart } from '../pdf/renderPdf';

/** Typst keeps every laid-out page of a document in memory, so a long report is laid out in parts. */
const PART_ROW_COUNT = 1000;

interface PartLayout {
  pageCount: number;
  rowPageNumbers: number[];
}

interface ReportPart {
  pdf: Buffer;
  pageCount: number;
  rowCount: number;
}

/** Leaves the rows of a partly filled last page to the next part, so that the joined report has no gap. */
async function renderPart(data: object, rows: unknown[], startIndex: number): Promise<ReportPart> {
  const partRows = rows.slice(startIndex, startIndex + PART_ROW_COUNT);
  const isLastPart = startIndex + partRows.length === rows.length;
  const { pdf, result } = await renderPdfPart<PartLayout>('reports/reportPart.typ', {
    ...data,
    rows: partRows,
    isFirstPart: startIndex === 0,
    isLastPart,
  });
  const { pageCount, rowPageNumbers } = result;
  if (isLastPart) return { pdf, pageCount, rowCount: partRows.length };
  return {
    pdf,
    pageCount: pageCount - 1,
    rowCount: rowPageNumbers.filter((pageNumber) => pageNumber < pageCount).length,
  };
}

/** Renders a report with the memory of one part, whatever the number of `rows`. */
export async function renderInParts(data: object, rows: unknown[]): Promise<Buffer> {
  const files: Record<string, Buffer> = {};
  const pages: { path: string; pageNumber: number }[] = [];
  let startIndex = 0;
  do {
    const { pdf, pageCount, rowCount } = await renderPart(data, rows, startIndex);
    const path = `parts/${startIndex}.pdf`;
    files[path] = pdf;
    pages.push(...Array.from({ length: pageCount }, (_, index) => ({ path, pageNumber: index + 1 })));
    startIndex += rowCount;
  } while (startIndex < rows.length);
  return renderPdf('reports/report.typ', { ...data, pages }, files);
}
