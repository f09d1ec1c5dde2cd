/**
 * On a phone, a screen that another covers keeps its layout. In a browser the navigator removes it from the
 * layout, so a virtualised list measures rows of no height and renders thousands of them.
 */
export function keepCoveredScreenLayout(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  );
  document.adoptedStyleSheets.push(styleSheet);
}
