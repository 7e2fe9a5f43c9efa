import { traceCircle } from '@dayring/core/exercises/figure/svgPath';
import { countDaysBetween, type LocalDate } from '@dayring/core/time/localDate';
import { uniq } from 'es-toolkit';
import { type ReactNode, useId, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Column, Row } from './Stack';
import { Text } from './Text';
import type { ColorName } from '../../constants/themes';
import { spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/app/useFormat';

const PLOT_HEIGHT = 132;
/** Keeps the line's ends and the value labels inside the plot. */
const PLOT_INSET = 9;
const SAMPLE_RADIUS = 2.2;
const MAX_MARKED_POINT_COUNT = 20;

export interface ChartPoint {
  date: LocalDate;
  value: number;
}

interface LineChartProps {
  /** Read by screen readers, before the first and last values. */
  label: string;
  /** In date order. */
  points: readonly ChartPoint[];
  /** The measurements that the line smooths, drawn as dots. Their dates lie within those of `points`. */
  samples?: readonly ChartPoint[];
  /** Evenly spaced grid lines, highest first. They replace the scale of the line's own values. */
  axisValues?: readonly number[];
  color: ColorName;
  formatValue: (value: number) => string;
}

/** A line over dates, scaled from its lowest value to its highest. */
export function LineChart({
  label,
  points,
  samples,
  axisValues,
  color,
  formatValue,
}: LineChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (firstPoint === undefined || lastPoint === undefined) return null;

  const values = axisValues ?? points.map(({ value }) => value);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const gridValues = axisValues ?? uniq([maxValue, minValue]);
  const dayCount = countDaysBetween(firstPoint.date, lastPoint.date);
  const getX = (date: LocalDate): number =>
    scaleOffset(countDaysBetween(firstPoint.date, date), dayCount, width);
  const getY = (value: number): number => scaleOffset(maxValue - value, maxValue - minValue, PLOT_HEIGHT);

  const linePath = `M${points.map(({ date, value }) => `${getX(date)} ${getY(value)}`).join('L')}`;
  // One path, since ten years of samples would be thousands of native views.
  const samplesPath = samples
    ?.map(({ date, value }) => traceCircle({ x: getX(date), y: getY(value) }, SAMPLE_RADIUS))
    .join('');
  const markedPoints =
    samples === undefined && points.length <= MAX_MARKED_POINT_COUNT ? points : [lastPoint];
  const endPoints = uniq([firstPoint, lastPoint]);
  const endTexts = endPoints.map(
    ({ date, value }) => `${formatDate(date, 'dayMonthYear')}: ${formatValue(value)}`,
  );

  return (
    <Row gap="xs" align="flex-start" accessible role="img" aria-label={[label, ...endTexts].join('. ')}>
      <Column grow gap="xs" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors[color]} stopOpacity={0.3} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {gridValues.map((value) => (
            <Path key={value} d={`M0 ${getY(value)}H${width}`} stroke={colors.border} />
          ))}
          <Path d={`${linePath}V${PLOT_HEIGHT}H${getX(firstPoint.date)}Z`} fill={`url(#${gradientId})`} />
          {samplesPath && <Path d={samplesPath} fill={colors.textSecondary} opacity={0.7} />}
          <Path
            d={linePath}
            fill="none"
            strokeLinecap="round"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {markedPoints.map(({ date, value }) => (
            <Circle key={date} cx={getX(date)} cy={getY(value)} r={3.5} fill={colors[color]} />
          ))}
        </Svg>
        <Row justify="space-between" wrap>
          {endPoints.map(({ date }) => (
            <Text key={date} variant="micro" color="textSecondary">
              {formatDate(date, 'dayMonthYear')}
            </Text>
          ))}
        </Row>
      </Column>
      <Column justify={gridValues.length > 1 ? 'space-between' : 'center'} style={styles.valueAxis}>
        {gridValues.map((value) => (
          <Text key={value} variant="micro" color="textSecondary">
            {formatValue(value)}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** Maps `offset`, from 0 to `span`, onto `length`. Without a span it is centred. */
function scaleOffset(offset: number, span: number, length: number): number {
  return span === 0 ? length / 2 : PLOT_INSET + (offset / span) * (length - 2 * PLOT_INSET);
}

const styles = StyleSheet.create({
  valueAxis: { height: PLOT_HEIGHT, paddingVertical: spacing.xxs },
});
