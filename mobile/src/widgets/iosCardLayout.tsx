import type { Palettes, WidgetCard } from '@dayring/core/widgets/snapshot';
import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

/** Both are absent while WidgetKit draws its placeholder. */
export interface IosCardProps {
  card?: WidgetCard;
  palettes?: Palettes;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can therefore use
 * only its arguments and @expo/ui, and no syntax that compiles to a helper, such as spreading.
 */
export function renderIosCard(props: IosCardProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  if (!props.card || !props.palettes) {
    return <Image systemName="circle.dashed" modifiers={[containerBackground('#00000000', 'widget')]} />;
  }

  const card = props.card;
  const family = environment.widgetFamily;
  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  // The lock screen, StandBy and a tinted home screen remove the background and recolour by luminance.
  const isFullColor =
    environment.widgetRenderingMode !== 'vibrant' && environment.widgetRenderingMode !== 'accented';
  const textColor = isFullColor ? palette.text : '#FFFFFF';
  const secondaryColor = isFullColor ? palette.textSecondary : '#FFFFFFB3';
  const accentColor = isFullColor ? palette.accent : '#FFFFFF';
  const symbolName = ({ calories: 'fork.knife', weight: 'scalemass.fill', streak: 'flame.fill' } as const)[
    card.kind
  ];
  const icon = <Image systemName={symbolName} size={14} color={accentColor} />;

  const renderText = (text: string, size: number, color: string, lineCount: number): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight: size > 14 ? 'bold' : 'semibold', design: 'rounded' }),
        foregroundStyle(color),
        lineLimit(lineCount),
        minimumScaleFactor(0.6),
      ]}
    >
      {text}
    </Text>
  );

  const renderHeading = (): ReactElement => (
    <HStack spacing={4}>
      {icon}
      {renderText(card.title, 13, secondaryColor, 1)}
      <Spacer />
    </HStack>
  );

  const renderBars = (): ReactElement => (
    <VStack spacing={14}>
      {card.bars.map((bar) => (
        <VStack key={bar.label} spacing={5}>
          <HStack>
            {renderText(bar.label, 12, secondaryColor, 1)}
            <Spacer />
            {renderText(bar.value, 12, textColor, 1)}
          </HStack>
          <ProgressView value={bar.progress} modifiers={[tint(palette[bar.colorName])]} />
        </VStack>
      ))}
    </VStack>
  );

  // The circular gauge has a fixed size of about 58 points, and the extension draws none of its labels.
  const renderRing = (value: string, progress: number): ReactElement => (
    <ZStack modifiers={[frame({ width: 116, height: 116 })]}>
      <Gauge
        value={progress}
        modifiers={[gaugeStyle('circularCapacity'), tint(accentColor), scaleEffect(2)]}
      />
      <VStack spacing={0} modifiers={[padding({ horizontal: 18 })]}>
        {renderText(value, 26, textColor, 1)}
        {renderText(card.caption, 11, secondaryColor, 1)}
      </VStack>
    </ZStack>
  );

  const renderContent = (): ReactElement => {
    if (family === 'accessoryInline') return <Text>{card.summary}</Text>;
    if (family === 'accessoryCircular') {
      return (
        <ZStack>
          {card.ringProgress === undefined ? (
            <AccessoryWidgetBackground />
          ) : (
            <Gauge value={card.ringProgress} modifiers={[gaugeStyle('circularCapacity')]} />
          )}
          <VStack spacing={0} modifiers={[padding({ horizontal: 9 })]}>
            {icon}
            {card.value !== undefined && renderText(card.value, 15, textColor, 1)}
          </VStack>
        </ZStack>
      );
    }
    if (family === 'accessoryRectangular') {
      return (
        <VStack alignment="leading" spacing={0}>
          {renderHeading()}
          {card.value !== undefined && renderText(card.value, 22, textColor, 1)}
          {renderText(card.caption, 13, secondaryColor, 2)}
        </VStack>
      );
    }
    if (card.value !== undefined && card.ringProgress !== undefined) {
      return (
        <HStack spacing={20}>
          {renderRing(card.value, card.ringProgress)}
          {family === 'systemMedium' && renderBars()}
        </HStack>
      );
    }
    return (
      <VStack alignment="leading" spacing={0}>
        {renderHeading()}
        <Spacer />
        {card.value !== undefined && renderText(card.value, 28, textColor, 1)}
        {renderText(card.caption, 13, card.value === undefined ? textColor : secondaryColor, 3)}
        {card.bars.length > 0 && <Spacer />}
        {renderBars()}
      </VStack>
    );
  };

  return (
    <ZStack
      modifiers={[
        privacySensitive(card.isPrivate),
        containerBackground(palette.card, 'widget'),
        widgetURL(card.url),
      ]}
    >
      {renderContent()}
    </ZStack>
  );
}
