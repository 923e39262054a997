import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/RootNavigator';
import type { RootParamList } from '@/hooks/useAppNavigation';
import type { StoreServices } from '@/services/services';
import type { AppStores } from '@/store/appStores';
import { fakeMapRenderer } from '@/test/fakes/fakeMapRenderer';
import { launchStores } from '@/test/fakes/launchStores';

import { flushPromises } from './flushPromises';
import { tapElement } from './taps';

export const MAP_LAYOUT = { x: 0, y: 0, width: 393, height: 760 };
const PHONE_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

/** The most times that one action on a test's small inputs yields to the interface. */
const MAX_YIELD_COUNT = 4;

/** Launches the whole app on services, and waits for its first screen. */
export async function renderApp(services: StoreServices): Promise<AppStores> {
  const stores = await launchStores(services);
  // The tab bar and the lists update from real timers, which can fire between two steps of a test.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  render(
    <SafeAreaProvider initialMetrics={{ frame: MAP_LAYOUT, insets: PHONE_INSETS }}>
      <App environment={{ services: { ...services, mapRenderer: fakeMapRenderer }, stores }} />
    </SafeAreaProvider>,
  );
  await settleApp();

  return stores;
}

/** Runs action and the work that it starts, and lays out each map, which Jest does not. */
export async function settleApp(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    for (let yieldCount = 0; yieldCount <= MAX_YIELD_COUNT; yieldCount++) await flushPromises();
  });

  for (const map of screen.queryAllByTestId('park-map')) {
    fireEvent(map, 'layout', { nativeEvent: { layout: MAP_LAYOUT } });
  }
  await act(flushPromises);
}

export function openScreen<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]): Promise<void> {
  return settleApp(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
}

/** The last control whose accessible name is, or matches, name. */
function getControl(name: string | RegExp) {
  const controls = screen.getAllByRole(/^(button|tab|checkbox|radio|link)$/, { name });

  return controls[controls.length - 1];
}

export async function pressControl(name: string | RegExp): Promise<void> {
  tapElement(getControl(name));
  await settleApp();
}

/** Taps twice at one point. secondName is the control that is under the finger by the second tap. */
export async function doubleTapControl(name: string | RegExp, secondName = name): Promise<void> {
  await pressControl(name);

  tapElement(getControl(secondName), { delayMs: 150 });
  await settleApp();
}
