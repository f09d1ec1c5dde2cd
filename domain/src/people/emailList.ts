import { emailSchema } from '../fields';

interface EmailList {
  /** Normalised, without repeats, in the order given. */
  emails: string[];
  /** Words that contain `@` and are not addresses. */
  invalidEntries: string[];
}

const SEPARATOR_PATTERN = /[\s,;:<>()[\]"“”|、،\u200B]+/u;

/** Leading bullets and quotes, and trailing quotes and full stops. */
const EDGE_PUNCTUATION_PATTERN = /^['•*-]{1,3}|['.。]{1,3}$/g;

/** Reads addresses pasted from a mail client, a spreadsheet or a message. Words without `@` are names. */
export function parseEmailList(text: string): EmailList {
  const emails = new Set<string>();
  const invalidEntries = new Set<string>();
  for (const word of text.normalize('NFKC').replace(/[‘’]/g, "'").split(SEPARATOR_PATTERN)) {
    if (!word.includes('@')) continue;
    const result = emailSchema.safeParse(word.replace(EDGE_PUNCTUATION_PATTERN, ''));
    if (result.success) emails.add(result.data);
    else invalidEntries.add(word);
  }
  return { emails: [...emails], invalidEntries: [...invalidEntries] };
}
