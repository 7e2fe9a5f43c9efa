import { ApiError, createRefusal } from '@dayring/core/api/apiError';
import { selectEntries } from '@dayring/core/diary/entry';
import { ownFoodRecordType } from '@dayring/core/food/food';
import { type PlateRecognition, recognizePlateContract } from '@dayring/core/photo/plate/plateContract';
import { createRegion } from '@dayring/core/photo/plate/test/fixtures';
import { selectRecords } from '@dayring/core/records/diaryRecord';
import { screen } from '@testing-library/react-native';

import { PlatePhotoScreen } from './PlatePhotoScreen';
import { createTestServices, renderScreen, TODAY } from '../../test/renderScreen';
import { fillField, pressButton } from '../../test/userActions';

const SOUP_AND_BREAD: PlateRecognition = {
  regions: [createRegion(), createRegion({ plateClass: 'bread', areaSquareCm: 60 })],
  suggestedClasses: ['soup', 'bread', 'banana'],
  hasPlateScale: true,
};

async function takePhoto(recognizePlate = jest.fn().mockResolvedValue(SOUP_AND_BREAD)) {
  const rendered = await renderScreen(<PlatePhotoScreen />);
  rendered.services.api.setHandler(recognizePlateContract, recognizePlate);
  await pressButton('Take a photo');
  const readEntries = async () => selectEntries(await rendered.diary.readDay(TODAY)).map(({ data }) => data);
  return { ...rendered, readEntries };
}

describe('capture', () => {
  it('offers the system settings when the camera is denied', async () => {
    const services = createTestServices();
    services.permissions.setStatus('camera', 'denied');
    const openSystemSettings = jest.spyOn(services.permissions, 'openSystemSettings');
    await renderScreen(<PlatePhotoScreen />, { services });

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalled();
  });

  it('stays on the advice when the user closes the camera', async () => {
    const { services } = await renderScreen(<PlatePhotoScreen />);
    services.photoPicker.setCameraPhoto(null);

    await pressButton('Take a photo');

    expect(screen.getByText(/the whole plate/)).toBeOnTheScreen();
  });

  it('retries with the same photo after a lost connection', async () => {
    const recognizePlate = jest
      .fn()
      .mockRejectedValueOnce(new ApiError('needsConnection', 'offline'))
      .mockResolvedValue(SOUP_AND_BREAD);
    const { services } = await takePhoto(recognizePlate);
    services.photoPicker.setCameraPhoto(null);

    await pressButton('Try again');

    expect(screen.getByText('2 foods found')).toBeOnTheScreen();
  });

  it.each([
    ['That’s all the photos for today', new ApiError('quotaExceeded', 'quota')],
    ['This photo is too large', createRefusal('photoTooLarge', 'pixels')],
    ['We can’t open this picture', createRefusal('photoUnreadable', 'type')],
    ['We couldn’t read this photo', new ApiError('internal', 'crash')],
  ])('says "%s" and leads to search', async (title, error) => {
    const { onNavigate } = await takePhoto(jest.fn().mockRejectedValue(error));
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressButton('Search instead');

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ type: 'REPLACE', name: 'FoodSearch' }));
  });
});

describe('result', () => {
  it('saves one entry for each dish', async () => {
    const { readEntries } = await takePhoto();

    await pressButton('Save to breakfast');

    expect(await readEntries()).toMatchObject([
      { food: { id: 'vegetable-soup' }, slot: 'breakfast', createdVia: 'photo' },
      { food: { id: 'white-bread' }, slot: 'breakfast', createdVia: 'photo' },
    ]);
  });

  it('accepts a decimal comma', async () => {
    const { readEntries } = await takePhoto();

    await fillField(/^Amount of White bread/, '37,5');
    await pressButton('Save to breakfast');

    expect((await readEntries())[1]).toMatchObject({ amount: { grams: 37.5 } });
  });

  it('keeps a typed weight when the food is changed', async () => {
    await takePhoto();
    await fillField(/^Amount of Vegetable soup/, '333');

    await pressButton(/^Change Vegetable soup/);
    await pressButton(/^Borscht/);

    expect(screen.getByLabelText(/^Amount of Borscht/)).toHaveDisplayValue('333');
  });

  it('blocks saving while a weight is out of range', async () => {
    await takePhoto();

    await fillField(/^Amount of White bread/, '6000');

    expect(screen.getByText('Enter 1 to 5,000 g.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to breakfast' })).toBeDisabled();
  });

  it('leaves a removed dish out', async () => {
    const { readEntries } = await takePhoto();

    await pressButton('Remove Vegetable soup');
    await pressButton('Save to breakfast');

    expect(await readEntries()).toMatchObject([{ food: { id: 'white-bread' } }]);
  });

  it('restores a removed dish with Undo', async () => {
    await takePhoto();
    await pressButton('Remove Vegetable soup');

    await pressButton('Undo');

    expect(screen.getByText('2 foods found')).toBeOnTheScreen();
  });

  it('saves a dish that the catalogue lacks as an edited estimate', async () => {
    const { diary, readEntries } = await takePhoto();
    await pressButton(/^Change Vegetable soup/);
    await fillField('Search or name your dish', 'nettle soup');
    await pressButton('Not listed? Estimate it');

    await fillField('Calories', '77');
    await pressButton('Use this dish');
    await pressButton('Save to breakfast');

    const expectedFood = { name: { en: 'Nettle soup' }, source: 'ai', per100: { kcal: 77 } };
    expect((await readEntries())[0]).toMatchObject({ food: expectedFood });
    expect(selectRecords(diary.getLibraryRecords(), ownFoodRecordType)).toMatchObject([
      { data: expectedFood },
    ]);
  });

  it('keeps the dishes when the save fails', async () => {
    const { services } = await takePhoto();
    jest.spyOn(services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));

    await pressButton('Save to breakfast');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save to breakfast' })).toBeEnabled();
  });

  it('asks before a retake discards corrections', async () => {
    await takePhoto();
    await fillField(/^Amount of White bread/, '50');

    await pressButton('Retake the photo');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});
