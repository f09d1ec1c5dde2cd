/** A phone's multiline `TextInput` grows with its text, and a browser's `textarea` does not by default. */
export function enableTextAreaGrowth(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea { field-sizing: content; }');
  document.adoptedStyleSheets.push(styleSheet);
}
