import { parseLabelContract } from '@dayring/core/photo/label/labelContract';
import { expect, it } from 'vitest';

import { EUROPEAN_LABEL, renderLabel } from '../../src/photo/label/test/renderLabel';
import { callFunction } from '../support/callFunction';
import { createAnonymousUser } from '../support/users';

const FOUR_DAYS_MS = 4 * 24 * 60 * 60 * 1000;

it('reads a label for a user without an account', async () => {
  const photoBase64 = (await renderLabel(EUROPEAN_LABEL)).toString('base64');

  const { reading } = await callFunction(await createAnonymousUser(), parseLabelContract, { photoBase64 });

  expect(reading).toMatchObject({
    basis: '100g',
    servingGrams: { value: 30 },
    fields: {
      kcal: { value: 388 },
      proteinGrams: { value: 8.4 },
      fatGrams: { value: 12 },
      carbsGrams: { value: 61.5 },
    },
  });
});

it('refuses a file that is not an image', async () => {
  const photoBase64 = Buffer.from('Energy 388 kcal').toString('base64');

  const call = callFunction(await createAnonymousUser(), parseLabelContract, { photoBase64 });

  await expect(call).rejects.toMatchObject({ refusal: 'photoUnreadable' });
});

it('requires a subscription after the trial', async () => {
  const user = await createAnonymousUser();
  const request = { photoBase64: (await renderLabel([])).toString('base64') };
  await callFunction(user, parseLabelContract, request);

  const call = callFunction(user, parseLabelContract, request, { now: Date.now() + FOUR_DAYS_MS });

  await expect(call).rejects.toMatchObject({ code: 'proRequired' });
});
