import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IconSet } from './IconSet';

it("gives each icon name the font's code point", () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(IconSet.glyphMap);
});
