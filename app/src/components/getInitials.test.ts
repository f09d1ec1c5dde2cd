import { getInitials } from './getInitials';

it.each([
  ['Minh Văn Nguyễn', 'MN'],
  ['  sione  ', 'S'],
  ['王 小明', '王'],
  ['E\u0301mile (Em) Roy', 'ÉR'],
  ['محمد الحسن', 'م'],
  ['', ''],
])('abbreviates "%s" to "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
