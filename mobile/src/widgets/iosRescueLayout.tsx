import type { Palettes, Rescue } from '@dayring/core/widgets/snapshot';
import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

export interface IosRescueProps {
  rescue: Rescue;
  palettes: Palettes;
  isThanks: boolean;
}

/** Runs in the widget extension, under the same limits as `renderIosCard`. */
export function renderIosRescue(
  props: IosRescueProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const rescue = props.rescue;
  const palette = props.palettes[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const isExpired = !props.isThanks && environment.isStale === true;
  const isCounting = !props.isThanks && !isExpired;
  const interval = { lower: new Date(rescue.startsAt), upper: new Date(rescue.endsAt) };

  const renderIcon = (size: number): ReactElement => (
    <Image
      systemName={props.isThanks ? 'checkmark.seal.fill' : 'flame.fill'}
      size={size}
      color={palette.accent}
    />
  );

  // A timer takes all the width that it is offered, so it gets a frame.
  const renderTimer = (size: number, color: string): ReactElement | undefined =>
    isCounting ? (
      <Text
        timerInterval={interval}
        countsDown
        modifiers={[
          font({ size, weight: 'bold', design: 'rounded' }),
          monospacedDigit(),
          foregroundStyle(color),
          multilineTextAlignment('trailing'),
          frame({ width: 4.2 * size }),
        ]}
      />
    ) : undefined;

  const renderMessage = (titleColor: string, bodyColor: string): ReactElement => (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 16, weight: 'bold', design: 'rounded' }), foregroundStyle(titleColor)]}>
        {isExpired ? rescue.expiredText : rescue.title}
      </Text>
      {!isExpired && <Text modifiers={[font({ size: 13 }), foregroundStyle(bodyColor)]}>{rescue.body}</Text>}
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={12} modifiers={[padding({ all: 16 }), activityBackgroundTint(palette.card)]}>
        <HStack spacing={10}>
          {renderIcon(30)}
          {renderMessage(palette.text, palette.textSecondary)}
          <Spacer minLength={0} />
          {renderTimer(20, palette.text)}
        </HStack>
        {isCounting && (
          <ProgressView
            timerInterval={interval}
            countsDown
            modifiers={[labelsHidden(), tint(palette.accent)]}
          />
        )}
      </VStack>
    ),
    // The Dynamic Island is black in every theme.
    compactLeading: renderIcon(16),
    compactTrailing: renderTimer(14, '#FFFFFF'),
    minimal: renderIcon(16),
    expandedLeading: renderIcon(28),
    expandedTrailing: renderTimer(20, '#FFFFFF'),
    expandedBottom: renderMessage('#FFFFFF', '#FFFFFFB3'),
  };
}
