const NUMBER = String.raw`[\s,]*([+-]?(?:\d*\.\d+|\d+)(?:e[+-]?\d+)?)`;
const FLAG = String.raw`[\s,]*([01])`;
const ARC_ARGUMENTS_PATTERN = new RegExp(NUMBER.repeat(3) + FLAG.repeat(2) + NUMBER.repeat(2), 'g');

/** Separates every arc argument, because the iOS SVG decoder misreads packed flags such as `a1 1 0 011 1`. */
export function expandArcFlags(svg: string): string {
  return svg.replace(/ d="[^"]+"/g, (attribute) =>
    attribute.replace(/([aA])([\d\s,.e+-]+)/g, (_, command: string, argumentText: string) =>
      [...argumentText.matchAll(ARC_ARGUMENTS_PATTERN)]
        .map((match) => command + match.slice(1).join(' '))
        .join(''),
    ),
  );
}
