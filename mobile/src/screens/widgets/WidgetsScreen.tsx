import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { RescueSettings } from '../../components/widgets/RescueSettings';
import { WidgetPreview } from '../../components/widgets/WidgetPreview';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useSnapshot } from '../../hooks/widgets/useSnapshot';

const SHORTCUTS = [
  { name: 'calories', icon: 'pie-chart-outline' },
  { name: 'water', icon: 'water-outline' },
  { name: 'weight', icon: 'scale-outline' },
  { name: 'photo', icon: 'camera-outline' },
  { name: 'coach', icon: 'chatbubble-outline' },
] as const;

export function WidgetsScreen(): ReactNode {
  const { t } = useTranslation('widgets');
  const { platform } = useServices().surfaces;
  const cards = useSnapshot()?.days[0]?.cards;

  return (
    <Screen header={<ScreenHeader title={t('screen.title')} />}>
      {cards && (
        <Column gap="md">
          <WidgetPreview card={cards.calories} />
          <Row gap="md" align="stretch">
            <WidgetPreview card={cards.weight} />
            <WidgetPreview card={cards.streak} />
          </Row>
          <Text variant="caption" color="textSecondary" style={styles.footnote}>
            {t(`screen.howToAdd.${platform}`)}
          </Text>
        </Column>
      )}
      <RescueSettings />
      <ListGroup title={t(`screen.shortcuts.${platform}`)}>
        {SHORTCUTS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`screen.${platform === 'ios' ? 'phrases' : 'actions'}.${name}`)}
          />
        ))}
      </ListGroup>
      {platform === 'ios' && (
        <ListGroup>
          <ListRow icon="watch-outline" title={t('screen.watch')} subtitle={t('screen.watchNote')} />
        </ListGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});
