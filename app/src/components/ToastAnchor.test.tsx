import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ToastAnchor, useToastOffset } from './ToastAnchor';

function Offset() {
  return <Text>{`Offset ${useToastOffset()}`}</Text>;
}

function Anchors({ isSheetOpen }: { isSheetOpen: boolean }) {
  return (
    <>
      <ToastAnchor aria-label="Screen footer" />
      {isSheetOpen && <ToastAnchor aria-label="Sheet footer" />}
      <Offset />
    </>
  );
}

function setHeight(label: string, height: number) {
  fireEvent(screen.getByLabelText(label), 'layout', { nativeEvent: { layout: { height } } });
}

function renderScreenWithSheet() {
  render(<Anchors isSheetOpen />);
  setHeight('Sheet footer', 80);
  setHeight('Screen footer', 150);
}

it("follows an open sheet's footer", () => {
  renderScreenWithSheet();

  expect(screen.getByText('Offset 80')).toBeOnTheScreen();
});

it("returns to the screen's footer when the sheet closes", () => {
  renderScreenWithSheet();

  screen.rerender(<Anchors isSheetOpen={false} />);

  expect(screen.getByText('Offset 150')).toBeOnTheScreen();
});
