import { putTestEntry } from '@dayring/core/test/fixtures';
import { screen } from '@testing-library/react-native';

import { RemindersOffer } from './RemindersOffer';
import { RemindersTask } from './RemindersTask';
import { flushUpdates, renderScreen } from '../../test/renderScreen';

async function answerOffer(name: string) {
  const { services, user } = await renderScreen(
    <>
      <RemindersOffer />
      <RemindersTask />
    </>,
    { changes: [putTestEntry()] },
  );
  await user.press(screen.getByRole('button', { name }));
  await flushUpdates();
  return services;
}

it('waits for the first entry', async () => {
  await renderScreen(<RemindersOffer />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('schedules reminders once it is accepted', async () => {
  const { notifications } = await answerOffer('Yes, remind me');

  expect(notifications.listPending()[0]?.title).toBe('Time for some water');
});

it('goes away once it is declined', async () => {
  await answerOffer('No, thanks');

  expect(screen.queryByRole('button')).toBeNull();
});
