export function buildPdfViewer(outputDirectory: string): Promise<void>;
