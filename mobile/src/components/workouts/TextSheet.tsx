import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet, SheetBody } from '../ui/Sheet';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface TextSheetProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'maxLength'> {
  title: string;
  initialText: string;
  /** Resolves to whether the text was stored. The sheet stays open when it was not. */
  onSave: (text: string) => Promise<boolean>;
  onClose: () => void;
}

export function TextSheet({ title, ...formProps }: TextSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={formProps.onClose}>
      <TextForm {...formProps} />
    </Sheet>
  );
}

function TextForm({ initialText, onSave, onClose, ...fieldProps }: Omit<TextSheetProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);

  async function saveText(): Promise<void> {
    if (await onSave(text)) onClose();
  }

  return (
    <SheetBody footer={<Button label={t('save')} onPress={saveText} />}>
      <TextField {...fieldProps} autoFocus value={text} onChangeText={setText} onSubmitEditing={saveText} />
    </SheetBody>
  );
}
