import { screen } from '@testing-library/react-native';

import { SwitchRow } from './List';
import { renderScreen } from '../../test/renderScreen';

it('toggles a switch when its label is pressed', async () => {
  const onChange = jest.fn();
  const { user } = await renderScreen(<SwitchRow title="Backup" isOn onChange={onChange} />);

  await user.press(screen.getByText('Backup'));

  expect(onChange.mock.calls).toEqual([[false]]);
});
