import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { WheelPicker } from './WheelPicker';
import { sizes } from '../../constants/tokens';
import { renderScreen } from '../../test/renderScreen';

async function renderWheel() {
  const onChange = jest.fn();
  await renderScreen(
    <WheelPicker
      label="Height"
      values={[100, 170, 180]}
      value={170}
      onChange={onChange}
      formatValue={String}
    />,
  );
  const { onScroll } = screen.UNSAFE_getByType(ScrollView).props;
  return { onChange, emitScroll: (y: number) => onScroll({ nativeEvent: { contentOffset: { y } } }) };
}

it('selects the row that is scrolled to the middle', async () => {
  const { onChange, emitScroll } = await renderWheel();

  emitScroll(2 * sizes.touchTarget);

  expect(onChange).toHaveBeenCalledWith(180);
});

it('ignores a scroll event that arrives after it is unmounted', async () => {
  const { onChange, emitScroll } = await renderWheel();
  screen.unmount();

  emitScroll(0);

  expect(onChange).not.toHaveBeenCalled();
});
