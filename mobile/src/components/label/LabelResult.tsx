import type { LabelReading } from '@dayring/core/photo/label/labelReading';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelAmountCard } from './LabelAmountCard';
import { LabelHeading } from './LabelHeading';
import { LabelValues } from './LabelValues';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useLabelFigures } from '../../hooks/label/useLabelFigures';
import { useLabelForm } from '../../hooks/label/useLabelForm';
import { useSaveLabel } from '../../hooks/label/useSaveLabel';
import { RemainderPreview } from '../food/RemainderPreview';
import { SlotControl } from '../food/SlotControl';
import type { PhotoResultProps } from '../photo/PhotoFlow';
import { PhotoScreen } from '../photo/PhotoScreen';
import { Button } from '../ui/Button';

interface LabelResultProps extends PhotoResultProps<LabelReading> {
  barcode?: string;
}

export function LabelResult({ photo, result: reading, barcode, onRetake }: LabelResultProps): ReactNode {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const { date } = useSelectedDate();
  const saveLabel = useSaveLabel(date, barcode);
  const form = useLabelForm(reading);
  const figures = useLabelFigures(form, reading);
  const { isDirty } = useFormState({ control: form.control });
  const { value: slot, onChange: changeSlot } = useController({ control: form.control, name: 'slot' }).field;
  const [isSaved, setIsSaved] = useState(false);

  // Leaving waits for an effect, so that the guard against lost changes has been switched off first.
  useEffect(() => {
    if (isSaved) navigation.dispatch(StackActions.popToTop());
  }, [isSaved, navigation]);

  const submitForm = form.handleSubmit(async (output) => setIsSaved(await saveLabel(output)));

  return (
    <PhotoScreen
      photo={photo}
      onRetake={onRetake}
      hasChanges={isDirty && !isSaved}
      footer={<Button label={t(`addTo.${slot}`)} disabled={isSaved} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <LabelHeading photo={photo} figures={figures} />
        <LabelValues form={form} reading={reading} figures={figures} />
        <LabelAmountCard form={form} reading={reading} figures={figures} />
        <SlotControl slot={slot} onChange={changeSlot} />
        {figures.eatenNutrients && <RemainderPreview date={date} addedKcal={figures.eatenNutrients.kcal} />}
      </FormProvider>
    </PhotoScreen>
  );
}
