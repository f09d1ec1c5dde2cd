import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from './iconGlyphs.json';

export type IconName = keyof typeof glyphs;

/** Material Design Icons with only the names in use: the full list would add 160 KB to the bundle. */
export const IconSet = createIconSet<IconName, 'material-design-icons'>(
  glyphs,
  'material-design-icons',
  require('@mdi/font/fonts/materialdesignicons-webfont.ttf'),
);
