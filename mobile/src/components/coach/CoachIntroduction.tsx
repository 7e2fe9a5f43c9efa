import chartArt from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import brainArt from '@lobehub/fluent-emoji-3d/assets/1f9e0.webp';
import sparklesArt from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BLOCK_ART } from '../../constants/blockArt';
import { spacing } from '../../constants/tokens';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { Art } from '../ui/Art';
import { ListGroup, ListRow } from '../ui/List';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const SKILLS = [
  { name: 'log', art: BLOCK_ART.breakfast },
  { name: 'ask', art: chartArt },
  { name: 'remember', art: brainArt },
] as const;

/** The empty chat: what the coach can do, each with an example. */
export function CoachIntroduction(): ReactNode {
  const { t } = useTranslation('coach');
  const isNarrow = useIsNarrowScreen();
  return (
    <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
      <Column gap="sm" align="center">
        <Art source={sparklesArt} size={isNarrow ? 48 : 80} />
        <Text role="heading" variant="heading" align="center">
          {t('intro.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('intro.message')}
        </Text>
      </Column>
      <ListGroup>
        {SKILLS.map(({ name, art }) => (
          <ListRow
            key={name}
            art={art}
            title={t(`intro.${name}.title`)}
            subtitle={t(`intro.${name}.example`)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
});
