import { formatCount } from '@/domain/format/text';
import { useEffect, useReducer } from 'react';

import type { DevControls } from '@/dev/simulation/devControls';
import { NAMED_POSITIONS } from '@/dev/simulation/devOptions';

import { ChoiceRow, ControlRow } from './controls';
import { WatchPreview } from './WatchPreview';

const REFRESH_INTERVAL_MS = 250;
const PERMISSION_OPTIONS = { 'Not asked': 'undetermined', Allowed: 'granted', Denied: 'denied' } as const;

interface PanelProps {
  controls: DevControls;
}

/** Controls the simulated walker and phone. The fakes are plain objects, so the panel polls them. */
export function ControlPanel({ controls }: PanelProps) {
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timerId = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, []);

  return (
    <>
      <header>
        <h1>Gritstone</h1>
        <p>Start a walk in the app, then choose Follow route here.</p>
      </header>
      <WalkerSection controls={controls} />
      <OutputsSection controls={controls} />
      <PhoneSection controls={controls} />
      <HealthSection controls={controls} />
    </>
  );
}

function WalkerSection({ controls: { walker, moveWalkerToPlace } }: PanelProps) {
  const state = walker.store.getState();

  return (
    <section>
      <h2>Walker</h2>
      <ControlRow label="Position">
        {Object.entries(NAMED_POSITIONS).map(([name, point]) => (
          <button key={name} onClick={() => walker.setPosition(point)}>
            {name}
          </button>
        ))}
        <input
          placeholder="Place or grid reference"
          onKeyDown={(event) => event.key === 'Enter' && moveWalkerToPlace(event.currentTarget.value)}
        />
      </ControlRow>
      <ChoiceRow
        label="Movement"
        options={{ Stand: 'standing', 'Follow route': 'following', 'Stray 60 m': 'straying' }}
        value={state.movement}
        onChange={(movement) => walker.store.setState({ movement })}
      />
      <ChoiceRow
        label="Speed"
        options={{ '1×': 1, '5×': 5, '20×': 20, '60×': 60 }}
        value={state.timeScale}
        onChange={(timeScale) => walker.store.setState({ timeScale })}
      />
      <ChoiceRow
        label="GPS"
        options={{ Good: 'good', Poor: 'poor', Lost: 'lost' }}
        value={state.gpsQuality}
        onChange={(gpsQuality) => walker.store.setState({ gpsQuality })}
      />
    </section>
  );
}

function OutputsSection({ controls }: PanelProps) {
  const { watchLink, haptics, notifier, linkOpener } = controls.services;

  return (
    <section>
      <h2>Watch and alerts</h2>
      <div className="outputs">
        <WatchPreview state={watchLink.displayedState} isReachable={watchLink.isReachable} />
        <div>
          <p>Off-route wrist taps: {watchLink.hapticCount}</p>
          <p>Phone warning haptics: {haptics.playedKinds.filter((kind) => kind === 'warning').length}</p>
          <p>Last notification: {notifier.sentAlerts.at(-1)?.title ?? 'none'}</p>
          <p>Last link: {linkOpener.openedUrls.at(-1) ?? 'none'}</p>
          <p>iOS Settings opened: {linkOpener.systemSettingsOpenCount}</p>
        </div>
      </div>
    </section>
  );
}

function PhoneSection({ controls: { services, changePhoneSetting } }: PanelProps) {
  const { location, notifier, connectivity, lifecycle, watchLink } = services;

  return (
    <section>
      <h2>Phone</h2>
      <ChoiceRow
        label="Location"
        options={{ ...PERMISSION_OPTIONS, Imprecise: 'imprecise' }}
        value={location.permission}
        onChange={(permission) => changePhoneSetting(location, { permission })}
      />
      <ChoiceRow
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={notifier.permission}
        onChange={(permission) => changePhoneSetting(notifier, { permission })}
      />
      <ChoiceRow
        label="Connection"
        options={{ Online: true, Offline: false }}
        value={connectivity.isConnected}
        onChange={(isConnected) => changePhoneSetting(connectivity, { isConnected })}
      />
      <ChoiceRow
        label="Screen"
        options={{ On: true, Locked: false }}
        value={lifecycle.isInForeground()}
        onChange={(isForeground) => lifecycle.setForeground(isForeground)}
      />
      <ChoiceRow
        label="Watch"
        options={{ Reachable: true, Unreachable: false }}
        value={watchLink.isReachable}
        onChange={(isReachable) => watchLink.setReachable(isReachable)}
      />
    </section>
  );
}

function HealthSection({ controls }: PanelProps) {
  const { services, changePhoneSetting, addSampleWorkouts } = controls;
  const { healthStore } = services;

  return (
    <section>
      <h2>Apple Health ({formatCount(healthStore.workouts.length, 'workout')})</h2>
      <ChoiceRow
        label="Access"
        options={PERMISSION_OPTIONS}
        value={healthStore.access}
        onChange={(access) => changePhoneSetting(healthStore, { access })}
      />
      <ChoiceRow
        label="Reads"
        options={{ Fast: 0, Slow: 2000 }}
        value={healthStore.readDelayMs}
        onChange={(readDelayMs) => changePhoneSetting(healthStore, { readDelayMs })}
      />
      <ChoiceRow
        label="Calls"
        options={{ Succeed: false, Fail: true }}
        value={healthStore.isFailing}
        onChange={(isFailing) => changePhoneSetting(healthStore, { isFailing })}
      />
      <ControlRow label="Add">
        <button onClick={() => addSampleWorkouts(1)}>Another app’s workout</button>
        <button onClick={() => addSampleWorkouts(24)}>A season of walks</button>
      </ControlRow>
    </section>
  );
}
