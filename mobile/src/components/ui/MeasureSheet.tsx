import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { EditButtons } from './EditButtons';
import { NumberStepper } from './NumberStepper';
import { Sheet, SheetBody } from './Sheet';
import { type MeasureFieldOptions, useMeasureField } from '../../hooks/app/useMeasureField';

interface MeasureFormProps extends MeasureFieldOptions {
  label: string;
  submitLabel: string;
  /** These resolve to whether they succeeded. The sheet stays open when they did not. */
  onSubmit: (metricValue: number) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
  onClose: () => void;
}

/** A sheet that asks for one weight or volume in the user's unit. */
export function MeasureSheet({ title, ...formProps }: MeasureFormProps & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={formProps.onClose}>
      <MeasureForm {...formProps} />
    </Sheet>
  );
}

function MeasureForm({
  label,
  submitLabel,
  onSubmit,
  onDelete,
  onClose,
  ...fieldOptions
}: MeasureFormProps): ReactNode {
  const { value, error, stepperProps } = useMeasureField(fieldOptions);
  const [wasSubmitted, setWasSubmitted] = useState(false);

  async function submitValue(): Promise<void> {
    setWasSubmitted(true);
    if (value !== null && (await onSubmit(value))) onClose();
  }

  async function deleteValue(): Promise<void> {
    if (await onDelete?.()) onClose();
  }

  const footer = onDelete ? (
    <EditButtons onSave={submitValue} onDelete={deleteValue} />
  ) : (
    <Button label={submitLabel} onPress={submitValue} />
  );

  return (
    <SheetBody footer={footer}>
      <Card>
        <NumberStepper {...stepperProps} label={label} autoFocus error={wasSubmitted ? error : undefined} />
      </Card>
    </SheetBody>
  );
}
