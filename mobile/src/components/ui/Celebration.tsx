import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Confetti } from './Confetti';
import { Sheet, SheetBody } from './Sheet';
import { StateMessage, type StateMessageProps } from './StateMessage';
import { sizes } from '../../constants/tokens';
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
    <Sheet title={stateProps.title} isTitleHidden keepsToast onClose={onClose}>
      <SheetBody footer={<Button label={t('continue')} onPress={onClose} />}>
        <View style={styles.message}>
          <StateMessage {...stateProps} />
        </View>
      </SheetBody>
      <Confetti />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Leaves room for the Undo toast of the entry that reached the milestone.
  message: { paddingBottom: sizes.control },
});
