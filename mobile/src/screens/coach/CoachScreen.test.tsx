import { answerMessage } from '@dayring/core/coach/answerMessage';
import { putQuestion } from '@dayring/core/coach/chatMessage';
import { coachMessageContract } from '@dayring/core/coach/coachContract';
import { putFact, selectFacts } from '@dayring/core/coach/fact';
import { selectEntries } from '@dayring/core/diary/entry';
import { addDays, getTimestamp } from '@dayring/core/time/localDate';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { FlatList } from 'react-native';

import { CoachMemoryScreen } from './CoachMemoryScreen';
import { CoachScreen } from './CoachScreen';
import { flushUpdates, renderScreen, TODAY } from '../../test/renderScreen';

async function renderChat(text: string) {
  const { services, diary, user } = await renderScreen(<CoachScreen />, { isSignedIn: true });
  services.api.setHandler(coachMessageContract, (request) => answerMessage(request, services.catalog));

  async function pressButton(name: string | RegExp) {
    await user.press(screen.getAllByRole('button', { name })[0]!);
    await flushUpdates();
  }
  async function confirmDraft() {
    await pressButton('Add to diary');
    return selectEntries(await diary.readDay(TODAY)).map(({ data }) => data);
  }

  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
  return { pressButton, confirmDraft };
}

it('logs a draft with a changed amount', async () => {
  const { pressButton, confirmDraft } = await renderChat('salmon 150 g');

  await pressButton(/Change the amount/);
  await pressButton('Increase');
  await pressButton('Done');

  expect(await confirmDraft()).toMatchObject([{ amount: { grams: 160 } }]);
});

it('keeps the weight when a food is swapped', async () => {
  const { pressButton, confirmDraft } = await renderChat('salmon 150 g');

  await pressButton(/^Salmon/);
  await pressButton(/smoked/i);

  expect(await confirmDraft()).toMatchObject([{ food: { id: 'salmon-smoked' }, amount: { grams: 150 } }]);
});

it('does not log a removed line', async () => {
  const { pressButton, confirmDraft } = await renderChat('an apple and a banana');

  await pressButton(/^Apple/);
  await pressButton('Remove from this meal');

  expect(await confirmDraft()).toMatchObject([{ food: { id: 'banana' } }]);
});

it('turns an unresolved part into a line through search', async () => {
  const { pressButton, confirmDraft } = await renderChat('an apple and 90 kg of banana');

  await pressButton(/^Search for/);
  await pressButton('Banana');
  await pressButton('Done');

  expect(await confirmDraft()).toMatchObject([{ food: { id: 'apple' } }, { food: { id: 'banana' } }]);
});

it('refuses a message over 2,000 characters and keeps its text', async () => {
  const text = 'a'.repeat(2001);

  await renderChat(text);

  expect(
    screen.getByText('A message can have up to 2,000 characters. This one has 2,001.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

it('loads earlier messages a page at a time', async () => {
  const changes = range(70)
    .map((daysAgo) => addDays(TODAY, -daysAgo))
    .map((date) =>
      putQuestion(
        { id: date, date },
        { role: 'user', text: 'Hello', at: getTimestamp(date, 0), inputMethod: 'chat' },
      ),
    );
  await renderScreen(<CoachScreen />, { isSignedIn: true, changes });
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), 'endReached');
  await flushUpdates();

  expect(getList().props.data).toHaveLength(70);
});

it('deletes a remembered fact', async () => {
  const changes = [putFact({ id: 'food:fish', kind: 'avoidFood', subject: 'fish' })];
  const { user, diary } = await renderScreen(<CoachMemoryScreen />, { changes });

  await user.press(screen.getByRole('button', { name: 'Forget: Fish' }));
  await flushUpdates();

  expect(selectFacts(diary.getLibraryRecords())).toEqual([]);
});
