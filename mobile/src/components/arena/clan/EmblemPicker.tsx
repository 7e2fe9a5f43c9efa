import { type Emblem, EMBLEMS } from '@dayring/core/arena/clan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EMBLEM_ART } from '../../../constants/arenaArt';
import { radius, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { Art } from '../../ui/Art';
import { ListGroup } from '../../ui/List';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';

export function EmblemPicker({
  value,
  onChange,
}: {
  value: Emblem;
  onChange: (emblem: Emblem) => void;
}): ReactNode {
  const { t } = useTranslation('arena');
  const { colors } = useTheme();
  return (
    <ListGroup title={t('clan.emblem')}>
      <Row wrap role="radiogroup" aria-label={t('clan.emblem')} style={styles.grid}>
        {EMBLEMS.map((emblem) => (
          <Touchable
            key={emblem}
            role="radio"
            aria-checked={emblem === value}
            aria-label={t(`emblems.${emblem}`)}
            onPress={() => onChange(emblem)}
            style={[
              styles.option,
              emblem === value && { backgroundColor: colors.fill, borderColor: colors.primary },
            ]}
          >
            <Art source={EMBLEM_ART[emblem]} size={44} />
          </Touchable>
        ))}
      </Row>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  grid: { paddingVertical: spacing.md },
  option: {
    width: '25%',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.button,
  },
});
