import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow } from '../../components/ui/List';
import { Logo } from '../../components/ui/Logo';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useCatalogFoodCount } from '../../hooks/food/useCatalogFoodCount';

const SOURCES = [
  { name: 'usda', url: 'https://fdc.nal.usda.gov' },
  { name: 'openFoodFacts', url: 'https://world.openfoodfacts.org' },
  { name: 'ciqual', url: 'https://ciqual.anses.fr' },
  { name: 'sgFoodId', url: 'https://go.gov.sg/termsofuse-hpbsgfoodid' },
  { name: 'nationalTables', url: 'https://www.fao.org/infoods/infoods/tables-and-databases/en/' },
  { name: 'nhs', url: 'https://www.nhs.uk/healthier-families/recipes/' },
  { name: 'usRecipes', url: 'https://www.nutrition.va.gov' },
  { name: 'strength', url: 'https://doi.org/10.1016/j.jsams.2024.07.005' },
  { name: 'plates', url: 'https://github.com/LARC-CMU-SMU/FoodSeg103-Benchmark-v1' },
  { name: 'art', url: 'https://github.com/microsoft/fluentui-emoji' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { browser } = useServices();
  const foodCount = useCatalogFoodCount();

  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <Column align="center" gap="xs" style={styles.identity}>
        <Logo size={72} />
        <Text variant="title">{t('common:appName')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
        {foodCount !== undefined && (
          <Text variant="bodyStrong">{t('about.foodCount', { count: foodCount })}</Text>
        )}
      </Column>
      <ListGroup title={t('about.credits')}>
        {SOURCES.map(({ name, url }) => (
          <ListRow
            key={name}
            title={t(`about.sources.${name}.title`)}
            subtitle={t(`about.sources.${name}.text`)}
            onPress={() => browser.openUrl(url)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: spacing.md },
});
