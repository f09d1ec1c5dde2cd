/** URL paths of the files that `writeBrowserAssets` puts under `dev/public`. */
export const BARCODE_DECODER_PATH = '/generated/zxing_reader.wasm';
export const PDF_VIEWER_DIRECTORY_PATH = '/generated/pdfViewer';
