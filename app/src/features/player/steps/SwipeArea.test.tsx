import { render } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DirectionProvider } from '../../../components/DirectionProvider';
import { SwipeArea } from './SwipeArea';

it.each([
  ['ltr', -120, ['forward']],
  ['ltr', 120, ['back']],
  ['rtl', 120, ['forward']],
  ['rtl', -120, ['back']],
  ['ltr', -30, []],
] as const)('in %s, a swipe of %d pt goes %j', (direction, translationX, expected) => {
  const moves: string[] = [];
  render(
    <GestureHandlerRootView>
      <DirectionProvider direction={direction}>
        <SwipeArea onForward={() => moves.push('forward')} onBack={() => moves.push('back')} style={null}>
          {null}
        </SwipeArea>
      </DirectionProvider>
    </GestureHandlerRootView>,
  );

  fireGestureHandler(getByGestureTestId('swipe'), [{ state: State.END, translationX }]);

  expect(moves).toEqual(expected);
});
