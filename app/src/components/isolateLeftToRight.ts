/** Wraps each line in Unicode isolates. Without them, "2 Harbour St." reads ".Harbour St 2" in right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return text.replace(/.+/g, '\u2066$&\u2069');
}
