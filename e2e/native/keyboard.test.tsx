import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput, View } from 'react-native';
import { Scroller } from '@/components/kit/Scroller';

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
afterEach(() => jest.clearAllMocks());

function showPageWithSheet() {
  render(
    <Scroller contentStyle={{}}>
      <View testID="page" />
      <Scroller contentStyle={{}}>
        <View testID="sheet" />
      </Scroller>
    </Scroller>,
  );
  for (const scroller of screen.UNSAFE_getAllByType(ScrollView)) {
    fireEvent(scroller, 'layout', { nativeEvent: { layout: { height: 300 } } });
  }
}

/** Opens the keyboard for a field that is 100 points high and lies `y` points down. */
function focus(place, y) {
  const target = { measureLayout: (_, done) => done(0, y, 320, 100) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(target as never);
  fireEvent(screen.getByTestId(place), 'focus', { target, stopPropagation() {} });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

test.each(['page', 'sheet'])(
  'a field under the keyboard scrolls into view, and only its %s moves',
  (place) => {
    showPageWithSheet();
    focus(place, 500);
    expect(scrollTo.mock.calls).toEqual([[{ y: 332 }]]);
  },
);

test('a field in sight stays where it is', () => {
  showPageWithSheet();
  fireEvent.scroll(screen.getByTestId('page'), { nativeEvent: { contentOffset: { y: 400 } } });
  focus('page', 500);
  expect(scrollTo).not.toHaveBeenCalled();
});
