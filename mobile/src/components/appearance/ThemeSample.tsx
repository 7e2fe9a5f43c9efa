import type { ThemeId } from '@dayring/core/settings/appearance';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { THEMES } from '../../constants/themes';
import { radius, spacing } from '../../constants/tokens';
import { WALLET_ART } from '../../constants/walletArt';
import { ThemeProvider } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStreak } from '../../hooks/streak/useStreak';
import { Card } from '../ui/Card';
import { HeroCard } from '../ui/HeroCard';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const SAMPLE_PROGRESS = 0.7;

/** Shows the user's own figures in a theme, at full size, before it is bought. */
export function ThemeSample({ themeId }: { themeId: ThemeId }): ReactNode {
  const { t } = useTranslation(['streak', 'common']);
  const { formatNumber } = useFormat();
  const { targets } = useProfile();
  const dayCount = useStreak()?.current ?? 0;
  const theme = THEMES[themeId];

  return (
    <ThemeProvider theme={theme}>
      <Column
        aria-hidden
        gap="sm"
        style={[
          styles.sample,
          { backgroundColor: theme.colors.background, borderColor: theme.colors.border },
        ]}
      >
        <Card>
          <Row>
            <Column grow>
              <Text variant="title">{formatNumber(targets.kcal)}</Text>
              <Text color="textSecondary">{t('common:nutrients.kcal')}</Text>
            </Column>
            <Ring progress={SAMPLE_PROGRESS} size={76} thickness={9}>
              <Icon name="flame" color="accent" />
            </Ring>
          </Row>
        </Card>
        <HeroCard art={WALLET_ART.daySuccess} value={dayCount} unit={t('inARow', { count: dayCount })} />
      </Column>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  sample: { padding: spacing.md, borderWidth: 1, borderRadius: radius.card + spacing.sm },
});
