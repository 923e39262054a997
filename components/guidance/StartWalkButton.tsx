import { StyleSheet } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import type { IconName } from '@/components/ui/Icon';
import { PillButton } from '@/components/ui/PillButton';
import { areCoordinatesEqual } from '@/domain/geo/line';
import type { FollowableRoute } from '@/domain/walks/types';
import { useActiveWalk } from '@/hooks/useActiveWalk';
import { useOpenGuidance } from '@/hooks/useOpenGuidance';
import { useStartWalk, type StartPrompt } from '@/hooks/useStartWalk';

interface PromptContent {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

const PROMPT_CONTENTS: Record<Exclude<StartPrompt, 'walkInProgress'>, PromptContent> = {
  locationDenied: {
    icon: 'location',
    title: 'Location is off',
    message: 'Guidance needs your location, which never leaves your phone. In Settings, choose While Using the App.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  },
  locationImprecise: {
    icon: 'locate',
    title: 'Precise Location is off',
    message: 'Without it, Gritstone can’t tell which path you’re on. Turn it on in Settings, under Location.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  },
  notifications: {
    icon: 'notifications',
    title: 'Be warned with your phone in a pocket',
    message:
      'If you leave the route or lose GPS while the screen is off, a notification tells you. Gritstone sends none outside a walk.',
    confirmLabel: 'Continue',
  },
  notificationsRefused: {
    icon: 'notifications-off',
    title: 'No warnings while the screen is off',
    message: 'Without notifications, your phone can warn you that you’re off route only while Gritstone is on screen.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Start anyway',
  },
  watch: {
    icon: 'watch',
    title: 'Guide on watch?',
    message:
      'See each turn on your wrist, and feel a tap if you leave the route. This runs a workout on your watch, which ends any other app’s workout there. Apple Health will ask you to allow it.',
    confirmLabel: 'Guide on watch',
    cancelLabel: 'Phone only',
  },
};

function getPromptContent(prompt: StartPrompt, activeRouteName = 'your walk'): PromptContent {
  if (prompt !== 'walkInProgress') return PROMPT_CONTENTS[prompt];

  return {
    icon: 'walk',
    title: 'You’re already on a walk',
    message: `Starting this one ends and saves “${activeRouteName}”.`,
    confirmLabel: 'End it and start this one',
    cancelLabel: 'Keep my current walk',
  };
}

/** A reversed or edited route keeps its id, so the lines are compared too. */
function isSameRoute(first: FollowableRoute, second: FollowableRoute): boolean {
  const { coordinates } = second.geometry;

  return (
    first.id === second.id &&
    first.geometry.coordinates.length === coordinates.length &&
    first.geometry.coordinates.every((point, index) => areCoordinatesEqual(point, coordinates[index]))
  );
}

/** Starts route, asking first whatever must be asked. It fills the free width of an ActionBar. */
export function StartWalkButton({ route }: { route: FollowableRoute }) {
  const openGuidance = useOpenGuidance();
  const activeRoute = useActiveWalk((walk) => walk.route);
  const { prompt, isBusy, requestStart, confirmPrompt, cancelPrompt } = useStartWalk(route);
  const isInProgress = activeRoute !== null && isSameRoute(activeRoute, route);

  return (
    <>
      <PillButton
        label={isInProgress ? 'Return to walk' : 'Start walk'}
        icon="navigate"
        isBusy={isBusy && !prompt}
        onPress={isInProgress ? openGuidance : requestStart}
        style={styles.button}
      />
      {prompt && (
        <Dialog
          {...getPromptContent(prompt, activeRoute?.name)}
          isBusy={isBusy}
          onConfirm={confirmPrompt}
          onCancel={cancelPrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
