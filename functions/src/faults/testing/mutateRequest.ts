export interface Mutation {
  /** Such as `attempt.id = an id with a slash`. */
  label: string;
  request: unknown;
}

const MALFORMED_VALUES: Record<string, unknown> = {
  null: null,
  'a boolean': true,
  zero: 0,
  'a negative number': -1,
  'a fraction': 0.5,
  'the largest safe integer': Number.MAX_SAFE_INTEGER,
  'the largest number': Number.MAX_VALUE,
  'an empty text': '',
  'white space': ' \t\n\u200B',
  'control characters': 'a\u0000\u001B\u202Eb',
  'a lone surrogate': 'Ana \uD83D',
  'a surrogate pair at each odd offset': `a${'🦺'.repeat(400)}`,
  markup: '<b>=1+1 #panic("x") {{name}} $t(a) \\',
  'a prototype key': '__proto__',
  'an inherited key': 'constructor',
  'an id with a slash': 'a/b',
  'a parent path': '../a',
  'the longest id': 'a'.repeat(128),
  'a text of 9,999 full stops and a letter': `${'.'.repeat(9999)}a`,
  'a text past the request limit': 'a'.repeat(10_001),
  'an unknown language': 'zzz-Zzzz',
  'the first date': '0000-01-01',
  'the last date': '9999-12-31',
  'an impossible date': '2027-02-30',
  'the first instant': '0000-01-01T00:00:00.000Z',
  'the last instant': '9999-12-31T23:59:59.999Z',
  'an empty array': [],
  'a nested array': [[[]]],
  'a long array': Array(500).fill('a'),
  'an empty object': {},
  'an object with a prototype key': JSON.parse('{ "__proto__": { "role": "admin" } }'),
};
const MALFORMED_KEYS = ['', '__proto__', '__name__', 'a.b/c'];

function listReplacements(value: unknown): [label: string, replacement: unknown][] {
  const replacements = Object.entries(MALFORMED_VALUES);
  if (Array.isArray(value)) return [...replacements, ['its items twice', [...value, ...value]]];
  if (typeof value !== 'object' || value === null) return replacements;

  const [firstValue] = Object.values(value);
  const objectsWithKey = MALFORMED_KEYS.map((key): [string, unknown] => [
    `itself with the key "${key}"`,
    { ...value, [key]: firstValue },
  ]);
  return [...replacements, ...objectsWithKey];
}

/** Returns each copy of `request` in which one value is malformed. Of an array, only the first item changes. */
export function listMutations(request: unknown, path = 'request'): Mutation[] {
  const mutations = listReplacements(request).map(([label, replacement]) => ({
    label: `${path} = ${label}`,
    request: replacement,
  }));
  if (typeof request !== 'object' || request === null) return mutations;

  const entries = Array.isArray(request) ? Object.entries(request.slice(0, 1)) : Object.entries(request);
  const nestedMutations = entries.flatMap(([key, value]) =>
    listMutations(value, `${path}.${key}`).map(({ label, request: replacement }) => ({
      label,
      request: Array.isArray(request) ? request.with(0, replacement) : { ...request, [key]: replacement },
    })),
  );
  return [...mutations, ...nestedMutations];
}
