import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ArtTile } from './Art';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { type PressHandler, Touchable } from './Touchable';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card of rows, as in Settings. */
export function ListGroup({ title, footnote, children }: ListGroupProps): ReactNode {
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="captionStrong" color="textSecondary" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card style={styles.group}>{children}</Card>
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

interface RowLabelProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  art?: number;
  isDestructive?: boolean;
}

interface ListRowProps extends RowLabelProps {
  /** Secondary text at the end of the row. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({ value, trailing, onPress, ...labelProps }: ListRowProps): ReactNode {
  // Beside a value, a long title would break in the middle of a word.
  const isValueBelow = useIsNarrowScreen() && labelProps.subtitle === undefined;
  const content = (
    <>
      <RowLabel {...labelProps} subtitle={isValueBelow ? value : labelProps.subtitle} />
      {value !== undefined && !isValueBelow && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );

  return onPress === undefined ? (
    <View style={styles.row}>
      {content}
      {trailing}
    </View>
  ) : (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface ChoiceRowProps extends RowLabelProps {
  isSelected: boolean;
  /** Whether several rows of the group can be selected. */
  isMultiple?: boolean;
  onPress: PressHandler;
}

export function ChoiceRow({ isSelected, isMultiple, onPress, ...labelProps }: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <RowLabel {...labelProps} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...labelProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function toggleSwitch(): void {
    haptics.play('selection');
    onChange(!isOn);
  }

  return (
    <Row gap="md">
      {/* The switch alone is smaller than a touch target, so its label toggles it too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggleSwitch}
        style={[styles.row, styles.switchLabel]}
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        aria-label={labelProps.title}
        value={isOn}
        disabled={disabled}
        color={colors.success}
        onValueChange={toggleSwitch}
      />
    </Row>
  );
}

function RowLabel({ title, subtitle, icon, art, isDestructive }: RowLabelProps): ReactNode {
  const { colors } = useTheme();
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <>
      {art !== undefined && <ArtTile source={art} />}
      {icon && (
        <View style={[styles.iconTile, { backgroundColor: colors.fill }]}>
          <Icon name={icon} size={19} color={color} />
        </View>
      )}
      <Column grow>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: spacing.xs },
  groupTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  footnote: { paddingHorizontal: spacing.lg },
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  switchLabel: { flex: 1 },
  iconTile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  value: { maxWidth: '45%' },
});
