/** Markup that is safe to insert as it is. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

type HtmlValue = SafeHtml | string | number | null | undefined | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  const literals = strings.map((literal) => literal.replace(/\n\s+/g, '\n'));
  return new SafeHtml(String.raw({ raw: literals }, ...values.map(renderValue)));
}
