import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './renderScreen';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushUpdates();
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
