import { deleteFact, selectFacts } from '@dayring/core/coach/fact';
import type { CardOfType } from '@dayring/core/coach/reply';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { catalog } from '@dayring/core/meals/test/plainCloneContext';
import { putTestEntry } from '@dayring/core/test/fixtures';
import { MS_PER_DAY } from '@dayring/core/time/localDate';
import { clearHistory } from '@dayring/mobile/src/stores/coach/clearHistory';
import { readRecentExchanges } from '@dayring/mobile/src/stores/coach/readHistory';
import { beforeEach, describe, expect, it } from 'vitest';

import { type CoachDevice, createCoachDevice } from './coachDevice';

let device: CoachDevice;
beforeEach(async () => {
  device = await createCoachDevice(catalog);
});

function listFacts() {
  return selectFacts(device.diary.getLibraryRecords());
}

async function askForIdeas(text: string) {
  const card = (await device.sendText(text)).card as CardOfType<'ideas'> | null;
  const recipes = (await catalog.listRecipes()).filter(({ id }) => card?.recipeIds.includes(id));
  return { recipes, foods: card?.foods ?? [], foodIds: card?.foods.map(({ food }) => food.id) };
}

describe('facts', () => {
  it('remembers each food of a statement', async () => {
    await device.sendText('I don’t eat fish, olives or mushrooms');

    expect(
      listFacts()
        .map(({ subject }) => subject)
        .sort(),
    ).toEqual(['fish', 'mushrooms', 'olives']);
  });

  it('remembers nothing that is not a food', async () => {
    await device.sendText('I love football');

    expect(listFacts()).toEqual([]);
  });

  it('replaces an earlier statement about the same food', async () => {
    await device.sendText('мне нравится рыба');
    await device.sendText('я больше не ем рыбу');

    expect(listFacts()).toMatchObject([{ kind: 'avoidFood' }]);
  });

  it('remembers a Russian food in the nominative', async () => {
    await device.sendText('Запомни, я не ем свинину');

    expect(listFacts()).toMatchObject([{ subject: 'свинина' }]);
  });

  it('forgets only the food that is named', async () => {
    await device.sendText('I don’t eat fish or eggs');
    await device.sendText('Forget that I don’t eat fish');

    expect(listFacts()).toMatchObject([{ subject: 'eggs' }]);
  });
});

describe('ideas', () => {
  it('fit the remaining calories', async () => {
    await device.diary.write([putTestEntry({ grams: 850 })]);

    const { foods, recipes } = await askForIdeas('What should I eat now?');

    const kcalValues = [
      ...foods.map(({ food, amount }) => calculateNutrients(food.per100, amount.grams).kcal),
      ...recipes.map(({ perServing }) => perServing.kcal),
    ];
    expect(kcalValues.filter((kcal) => kcal <= 300)).toHaveLength(4);
  });

  it('keep to a limit that the question sets', async () => {
    const { recipes } = await askForIdeas('Suggest a recipe under 300 calories');

    expect(recipes.map(({ perServing }) => perServing.kcal <= 300)).toEqual([true, true, true, true]);
  });

  it('follow a stated eating style', async () => {
    await device.sendText('I am vegan');

    const { foods, recipes } = await askForIdeas('What should I eat now?');

    expect([...foods.map(({ food }) => food.diet), ...recipes.map(({ diet }) => diet)]).toEqual(
      Array(4).fill('vegan'),
    );
  });

  it('start with a liked food', async () => {
    await device.sendText('I love lentils');

    expect((await askForIdeas('What should I eat now?')).foodIds?.[0]).toBe('lentils-cooked');
  });

  it('leave out recipes with an ingredient of an avoided group', async () => {
    await device.sendText('Я не ем рыбу');

    expect((await askForIdeas('What can I cook with salmon?')).recipes).toEqual([]);
  });

  it('include a food again once the fact is deleted', async () => {
    await device.sendText('I don’t eat fish');
    await device.diary.write(listFacts().map(({ id }) => deleteFact(id)));

    expect((await askForIdeas('What can I cook with salmon?')).recipes).not.toEqual([]);
  });
});

describe('history', () => {
  it('says what was discussed about a topic on an earlier day', async () => {
    await device.sendText('How much protein is left?');
    await device.sendText('What is my streak?');
    device.clock.advance(MS_PER_DAY);

    expect((await device.sendText('What did I ask about protein?')).shortText).toBe(
      'Yesterday you said “How much protein is left”.',
    );
  });

  it('never sends a message about a concern to the server', async () => {
    await device.sendText('I make myself sick after dinner');
    await device.sendText('What did we talk about?');

    expect(JSON.stringify(device.requests)).not.toContain('sick');
  });

  it('reads the latest exchanges across days', async () => {
    for (const text of ['hello', 'help', 'thanks']) {
      await device.sendText(text);
      device.clock.advance(MS_PER_DAY);
    }

    expect((await readRecentExchanges(device.diary, 2)).map(({ question }) => question.text)).toEqual([
      'thanks',
      'help',
    ]);
  });

  it('keeps the facts when it is cleared', async () => {
    await device.sendText('I don’t eat fish');

    await clearHistory(device.diary);

    expect(await readRecentExchanges(device.diary, 10)).toEqual([]);
    expect(listFacts()).toHaveLength(1);
  });
});
