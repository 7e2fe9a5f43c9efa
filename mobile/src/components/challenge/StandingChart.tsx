import { groupIntoBins, type Standing } from '@dayring/core/challenge/standing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { Row } from '../ui/Stack';

const MAX_BAR_COUNT = 24;
const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 6;

/** How the week's results are spread, with the user's own bar in the accent colour. */
export function StandingChart({ standing }: { standing: Standing }): ReactNode {
  const { colors } = useTheme();
  const bins = groupIntoBins(standing, MAX_BAR_COUNT);
  const maxPlayerCount = Math.max(...bins.map(({ playerCount }) => playerCount));

  return (
    <Row aria-hidden gap="xs" align="flex-end">
      {bins.map(({ playerCount, hasOwnResult }, index) => {
        const height = MIN_BAR_HEIGHT + ((CHART_HEIGHT - MIN_BAR_HEIGHT) * playerCount) / maxPlayerCount;
        const backgroundColor = hasOwnResult ? colors.accent : colors.border;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: MIN_BAR_HEIGHT / 2 },
});
