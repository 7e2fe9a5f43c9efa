import { normalizeBarcode } from '@dayring/core/food/barcode';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Sheet, SheetBody } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface BarcodeInputSheetProps {
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

/** For a code that the camera cannot read. */
export function BarcodeInputSheet({ onSubmit, onClose }: BarcodeInputSheetProps): ReactNode {
  const { t } = useTranslation('food');
  return (
    <Sheet title={t('barcode.typeCode')} onClose={onClose}>
      <BarcodeForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function BarcodeForm({ onSubmit }: Pick<BarcodeInputSheetProps, 'onSubmit'>): ReactNode {
  const { t } = useTranslation('food');
  const [text, setText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const barcode = normalizeBarcode(text);

  return (
    <SheetBody
      footer={
        <Button
          label={t('barcode.find')}
          onPress={() => (barcode === null ? setWasSubmitted(true) : onSubmit(barcode))}
        />
      }
    >
      <Card>
        <TextField
          autoFocus
          label={t('editor.barcode')}
          inputMode="numeric"
          maxLength={20}
          value={text}
          onChangeText={setText}
          error={wasSubmitted && barcode === null ? t('barcode.invalid') : null}
        />
      </Card>
    </SheetBody>
  );
}
