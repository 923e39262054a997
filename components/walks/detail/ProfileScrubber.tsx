import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/domain/util/clamp';

/** A drag belongs to the chart if it first travels this far sideways, and to the sheet if it does so vertically. */
const DRAG_THRESHOLD_PT = 6;
const VOICE_OVER_STEP = 0.1;
const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ProfileScrubberProps {
  width: number;
  /** The cursor's position, from 0 to 1. */
  fraction: number;
  valueText: string;
  onChange: (fraction: number) => void;
  children: ReactNode;
}

/** Moves a chart's cursor with a tap, a sideways drag or VoiceOver's swipes. */
export function ProfileScrubber({ width, fraction, valueText, onChange, children }: ProfileScrubberProps) {
  function moveCursor(nextFraction: number): void {
    onChange(clamp(nextFraction, 0, 1));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveCursor(fraction + (nativeEvent.actionName === 'increment' ? VOICE_OVER_STEP : -VOICE_OVER_STEP));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onUpdate(({ x }) => moveCursor(x / width));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD_PT)
    .onStart(({ x }) => moveCursor(x / width));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Elevation profile"
        aria-valuetext={valueText}
        accessibilityActions={ADJUSTABLE_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
