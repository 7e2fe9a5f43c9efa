import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Confetti } from './Confetti';
import { Sheet, SheetBody } from './Sheet';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { useServices } from '../../context/ServicesContext';

interface CelebrationProps extends Pick<StateMessageProps, 'art' | 'title' | 'message'> {
  onClose: () => void;
}

/** A sheet with confetti for a milestone. It is open for as long as it is rendered. */
export function Celebration({ onClose, ...stateProps }: CelebrationProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  useEffect(() => haptics.play('success'), [haptics]);

  return (
    <Sheet title={stateProps.title} isTitleHidden onClose={onClose}>
      <SheetBody footer={<Button label={t('continue')} onPress={onClose} />}>
        <StateMessage {...stateProps} />
      </SheetBody>
      <Confetti />
    </Sheet>
  );
}
