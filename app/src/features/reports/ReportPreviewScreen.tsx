export function ReportPreviewScreen() {
  return null;
}
