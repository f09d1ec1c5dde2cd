import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** On a short screen, pictures shrink so that the worker sees what matters without scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
