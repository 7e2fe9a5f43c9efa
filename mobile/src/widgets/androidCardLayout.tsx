// The library calls these components as plain functions, so the React Compiler must not add hooks.
'use no memo';

import type { Palette, Palettes, WidgetBar, WidgetCard, WidgetKind } from '@dayring/core/widgets/snapshot';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { radius, spacing } from '../constants/tokens';

const RING_THICKNESS = 11;
const MAX_RING_SIZE = 140;
const BAR_HEIGHT = 6;
const MIN_BAR_WIDTH = 110;
const MIN_HEIGHT_WITH_BAR = 110;

/** Drawn in a square of 24 units. */
const ICON_PATHS: Record<WidgetKind, string> = {
  calories: 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20zM12 6a6 6 0 1 0 0 12a6 6 0 1 0 0-12z',
  weight:
    'M6 2h12a4 4 0 0 1 4 4v12a4 4 0 0 1-4 4H6a4 4 0 0 1-4-4V6a4 4 0 0 1 4-4zM6.5 7.5l3 4h5l3-4a8 8 0 0 0-11 0z',
  streak: 'M12 2c1 5 7 7 7 13a7 7 0 0 1-14 0c0-3 1.5-5 3-6c0 2 1 3 2 3c0-3 0-7 2-10z',
};

/** In density-independent pixels. */
interface Size {
  width: number;
  height: number;
}

interface CardProps {
  card: WidgetCard;
  palette: Palette;
  /** The room inside the card's padding. */
  size: Size;
}

export function renderAndroidCard(
  card: WidgetCard,
  palettes: Palettes,
  { width, height }: Size,
): WidgetRepresentation {
  const size = { width: width - 2 * spacing.lg, height: height - 2 * spacing.md };
  return {
    light: <CardWidget card={card} palette={palettes.light} size={size} />,
    dark: <CardWidget card={card} palette={palettes.dark} size={size} />,
  };
}

function CardWidget(props: CardProps): ReactElement {
  const { card, palette } = props;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: card.url }}
      accessibilityLabel={card.summary}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.card,
        backgroundColor: palette.card,
      }}
    >
      {card.ringProgress === undefined ? (
        <FigureContent {...props} />
      ) : (
        <RingContent {...props} progress={card.ringProgress} />
      )}
    </FlexWidget>
  );
}

function FigureContent({ card, palette, size }: CardProps): ReactElement {
  const icon = `<path d="${ICON_PATHS[card.kind]}" fill="${palette.accent}" fill-rule="evenodd"/>`;
  const hasValue = card.value !== undefined;
  const bars = size.height >= MIN_HEIGHT_WITH_BAR ? card.bars : [];
  return (
    <FlexWidget style={{ ...size, justifyContent: 'space-between' }}>
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <SvgWidget
          svg={wrapSvg({ width: 24, height: 24 }, icon)}
          style={{ width: 16, height: 16, marginRight: spacing.xs }}
        />
        <Label text={card.title} fontSize={13} color={palette.textSecondary} />
      </FlexWidget>
      <FlexWidget>
        {hasValue && <Label text={card.value} fontSize={26} color={palette.text} />}
        <Label
          text={card.caption}
          fontSize={13}
          color={hasValue ? palette.textSecondary : palette.text}
          maxLines={hasValue ? 1 : 3}
        />
        {bars.map((bar) => (
          <Bar key={bar.label} bar={bar} palette={palette} width={size.width} />
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

function RingContent({ card, palette, size, progress }: CardProps & { progress: number }): ReactElement {
  const diameter = Math.min(size.width, size.height, MAX_RING_SIZE);
  const ringSize = { width: diameter, height: diameter };
  const barWidth = size.width - diameter - spacing.lg;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
      <OverlapWidget style={ringSize}>
        <SvgWidget svg={wrapSvg(ringSize, drawRing(diameter, progress, palette))} style={ringSize} />
        <FlexWidget style={{ ...ringSize, alignItems: 'center', justifyContent: 'center' }}>
          <Label text={card.value} fontSize={24} color={palette.text} />
          <Label text={card.caption} fontSize={11} color={palette.textSecondary} />
        </FlexWidget>
      </OverlapWidget>
      {barWidth >= MIN_BAR_WIDTH && (
        <FlexWidget style={{ marginLeft: spacing.lg, marginBottom: spacing.sm }}>
          {card.bars.map((bar) => (
            <Bar key={bar.label} bar={bar} palette={palette} width={barWidth} />
          ))}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

function Bar({ bar, palette, width }: { bar: WidgetBar; palette: Palette; width: number }): ReactElement {
  const shape = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  return (
    <FlexWidget style={{ marginTop: spacing.sm }}>
      <FlexWidget style={{ width, flexDirection: 'row', justifyContent: 'space-between' }}>
        <Label text={bar.label} fontSize={11} color={palette.textSecondary} />
        <Label text={bar.value} fontSize={11} color={palette.text} />
      </FlexWidget>
      <FlexWidget style={{ ...shape, width, marginTop: spacing.xs, backgroundColor: palette.border }}>
        <FlexWidget
          style={{
            ...shape,
            width: Math.round(width * bar.progress),
            backgroundColor: palette[bar.colorName],
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

interface LabelProps {
  text: string | undefined;
  fontSize: number;
  color: Palette['text'];
  maxLines?: number;
}

function Label({ text = '', fontSize, color, maxLines = 1 }: LabelProps): ReactElement {
  // The launcher fixes the widget's size, so larger text would be cut off.
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontSize, color, fontWeight: '700' }}
    />
  );
}

function wrapSvg({ width, height }: Size, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function drawRing(diameter: number, progress: number, palette: Palette): string {
  const center = diameter / 2;
  const ringRadius = center - RING_THICKNESS / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = `cx="${center}" cy="${center}" r="${ringRadius}" fill="none" stroke-width="${RING_THICKNESS}"`;
  const track = `<circle ${circle} stroke="${palette.border}"/>`;
  if (progress === 0) return track;

  const dash = `stroke-linecap="round" stroke-dasharray="${progress * circumference} ${circumference}"`;
  return `${track}<circle ${circle} ${dash} stroke="${palette.accent}" transform="rotate(-90 ${center} ${center})"/>`;
}
