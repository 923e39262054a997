import { useState } from 'react';

import type { FollowableRoute } from '@/domain/walks/types';

import { useServices, useStores } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useOpenGuidance } from './useOpenGuidance';

export type StartPrompt =
  'walkInProgress' | 'locationDenied' | 'locationImprecise' | 'notifications' | 'notificationsRefused' | 'watch';

/** One step of starting a walk. It resolves to the question to ask next; null when there is none. */
type StartStep = () => Promise<StartPrompt | null>;

interface StartFlow {
  prompt: StartPrompt | null;
  isBusy: boolean;
  requestStart(): void;
  confirmPrompt(): void;
  /** undefined for a prompt that has one button. */
  cancelPrompt?: () => void;
}

/** Asks, in turn, about a walk in progress, location, notifications and the watch, and then starts route. */
export function useStartWalk(route: FollowableRoute): StartFlow {
  const { linkOpener, notifier, watchLink } = useServices();
  const { position, session, settings } = useStores();
  const openGuidance = useOpenGuidance();
  const [prompt, setPrompt] = useState<StartPrompt | null>(null);

  const checkActiveWalk: StartStep = async () => (session.getState().activeWalk ? 'walkInProgress' : checkLocation());

  const checkLocation: StartStep = async () => {
    const permission = await position.getState().requestPermission();
    if (permission !== 'granted') return permission === 'imprecise' ? 'locationImprecise' : 'locationDenied';

    return (await notifier.getPermission()) === 'undetermined' ? 'notifications' : checkWatch();
  };

  const requestNotifications: StartStep = async () =>
    (await notifier.requestPermission()) === 'granted' ? checkWatch() : 'notificationsRefused';

  const checkWatch: StartStep = async () => {
    const isUnasked = settings.getState().watchGuidance === 'unasked';
    // A watch that cannot be queried must not prevent the walk.
    const hasWatchApp = isUnasked && (await watchLink.getStatus().catch(() => null)) === 'installed';

    return hasWatchApp ? 'watch' : startWalk();
  };

  function chooseWatchGuidance(watchGuidance: 'on' | 'off'): ReturnType<StartStep> {
    void settings.getState().updateSettings({ watchGuidance });
    return startWalk();
  }

  const startWalk: StartStep = async () => {
    await session.getState().startWalk(route);
    openGuidance();
    return null;
  };

  const openSettings: StartStep = () => linkOpener.openSystemSettings().then(() => null);
  const closePrompt: StartStep = async () => null;

  const answers: Record<StartPrompt, { onConfirm: StartStep; onCancel?: StartStep }> = {
    walkInProgress: { onConfirm: checkLocation, onCancel: closePrompt },
    locationDenied: { onConfirm: openSettings, onCancel: closePrompt },
    locationImprecise: { onConfirm: openSettings, onCancel: closePrompt },
    notifications: { onConfirm: requestNotifications },
    notificationsRefused: { onConfirm: openSettings, onCancel: checkWatch },
    watch: { onConfirm: () => chooseWatchGuidance('on'), onCancel: () => chooseWatchGuidance('off') },
  };

  const { runAction: runStep, isRunning: isBusy } = useAsyncAction(async (step: StartStep) => {
    let nextPrompt: StartPrompt | null = null;
    try {
      nextPrompt = await step();
    } finally {
      // A failure closes the dialog, which would cover its message.
      setPrompt(nextPrompt);
    }
  }, 'Couldn’t start the walk. Try again.');

  const onCancel = prompt ? answers[prompt].onCancel : undefined;

  return {
    prompt,
    isBusy,
    requestStart: () => void runStep(checkActiveWalk),
    confirmPrompt: () => void runStep(prompt ? answers[prompt].onConfirm : closePrompt),
    cancelPrompt: onCancel && (() => void runStep(onCancel)),
  };
}
