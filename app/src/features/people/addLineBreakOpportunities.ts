/** Inserts a zero-width space before each "@" and ".", so that a long `email` wraps between its parts. */
export function addLineBreakOpportunities(email: string): string {
  return email.replace(/[@.]/g, '\u200B$&');
}
