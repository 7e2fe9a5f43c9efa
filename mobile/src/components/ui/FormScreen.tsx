import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** These resolve to whether they succeeded. The screen stays open when they did not. */
  onSave: (output: Output) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
  children: ReactNode;
}

/** A screen with a Save button, which asks before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Output>(
  props: FormScreenProps<Values, Output>,
): ReactNode {
  const { title, form, onSave, onDelete, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);

  // Leaving waits for an effect, so that `DiscardGuard` has been switched off first.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const submitForm = form.handleSubmit(async (output) => {
    if (await onSave(output)) setIsFinished(true);
  });

  async function deleteItem(): Promise<void> {
    if (await onDelete?.()) setIsFinished(true);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          actions={onDelete && <IconButton icon="trash-outline" label={t('delete')} onPress={deleteItem} />}
        />
      }
      footer={<Button label={t('save')} disabled={isFinished} onPress={submitForm} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardGuard hasChanges={isDirty && !isFinished} />
    </Screen>
  );
}
