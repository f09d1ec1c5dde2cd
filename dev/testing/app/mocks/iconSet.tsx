import { Text, type TextProps } from 'react-native';

/** The real icon loads its font and then sets state outside `act`. */
export default function createIconSet(glyphMap: Record<string, number>, fontName: string) {
  function Icon({ name, ...props }: TextProps & { name: string }) {
    if (!(name in glyphMap)) throw new Error(`Icon name "${name}" is not in font "${fontName}"`);
    return <Text {...props} />;
  }
  return Object.assign(Icon, { glyphMap, font: {}, loadFont: async () => undefined });
}
