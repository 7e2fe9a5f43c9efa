import type { EventBlock } from '@dayring/core/blocks/calendarEvent';
import type { DayBlock } from '@dayring/core/blocks/dayBlock';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BLOCK_ART } from '../../constants/blockArt';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import type { BlockDescription } from '../../hooks/blocks/useDescribeBlock';
import { ArtTile } from '../ui/Art';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type PressHandler, Touchable } from '../ui/Touchable';

const ART_SIZE = 40;
const CHECK_SIZE = 28;
const DOT_SIZE = 8;
const TIME_WIDTH = 38;
const MAX_TIME_FONT_SCALE = 1.15;

interface TimelineRowProps extends BlockDescription {
  block: DayBlock | EventBlock;
  isFirst: boolean;
  isLast: boolean;
  onPress: PressHandler;
  /** Left out for a day that has not begun. */
  onToggle?: PressHandler;
}

export function TimelineRow(props: TimelineRowProps): ReactNode {
  const { block, time, title, detail, isFirst, isLast, onPress, onToggle } = props;
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const trackColor = { backgroundColor: colors.border };

  return (
    <Row>
      <Touchable
        onPress={onPress}
        aria-label={compact([time, title, detail]).join(', ')}
        style={[styles.content, { gap: isNarrow ? spacing.sm : spacing.md }]}
      >
        <Text
          variant="micro"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.time}
        >
          {time.replace(' ', '\n')}
        </Text>
        <Column align="center" style={styles.marker}>
          <View style={[styles.track, !isFirst && trackColor]} />
          <View>
            <ArtTile source={BLOCK_ART[block.kind]} size={ART_SIZE} />
            {block.kind === 'calendar' && block.color !== null && (
              <View
                style={[styles.calendarDot, { backgroundColor: block.color, borderColor: colors.card }]}
              />
            )}
          </View>
          <View style={[styles.track, !isLast && trackColor]} />
        </Column>
        <Column grow style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          {detail !== null && (
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          )}
        </Column>
      </Touchable>
      <BlockCheck block={block} title={title} onToggle={onToggle} />
    </Row>
  );
}

function BlockCheck({
  block,
  title,
  onToggle,
}: Pick<TimelineRowProps, 'block' | 'title' | 'onToggle'>): ReactNode {
  const { t } = useTranslation('blocks');
  if (onToggle === undefined) return null;

  const label = t('checkLabel', { title });
  const doneIcon = <Icon name="checkmark-circle" size={CHECK_SIZE} color="success" />;

  // Only deleting its entry unchecks a logged block.
  if (block.kind !== 'calendar' && block.isLogged) {
    return (
      <View accessible role="checkbox" aria-checked aria-disabled aria-label={label} style={styles.check}>
        {doneIcon}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={block.isChecked}
      aria-label={label}
      onPress={onToggle}
      style={styles.check}
    >
      {block.isChecked ? doneIcon : <Icon name="ellipse-outline" size={CHECK_SIZE} color="textSecondary" />}
    </Touchable>
  );
}

/** Marks the current time between two rows. */
export function NowLine(): ReactNode {
  const { t } = useTranslation('blocks');
  const accentColor = { backgroundColor: useTheme().colors.accent };
  return (
    <Row style={styles.nowRow}>
      <Text variant="micro" color="dangerText" style={styles.nowLabel}>
        {t('now')}
      </Text>
      <View style={[styles.nowDot, accentColor]} />
      <View style={[styles.nowLine, accentColor]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', marginLeft: -spacing.sm },
  time: { width: TIME_WIDTH },
  marker: { alignSelf: 'stretch' },
  track: { flex: 1, width: 2, minHeight: 10 },
  calendarDot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.round,
  },
  text: { paddingVertical: spacing.sm },
  check: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
  nowRow: { zIndex: 1, marginVertical: -7, marginLeft: -spacing.sm, pointerEvents: 'none' },
  nowLabel: { minWidth: TIME_WIDTH, marginRight: spacing.xs, textAlign: 'right' },
  nowDot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.round },
  nowLine: { flex: 1, height: 1.5 },
});
