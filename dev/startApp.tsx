import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { createAppStores } from '@/store/appStores';

import { ControlPanel } from './panel/ControlPanel';
import { findPanelElement, FRAME_INSETS } from './panel/phoneFrame';
import { createDevControls } from './simulation/devControls';
import { loadDevOptions } from './simulation/devOptions';
import { createDevServices } from './standIns/devServices';

export function startApp(): void {
  const options = loadDevOptions();
  const services = createDevServices(options);
  const stores = createAppStores(services);
  const controls = createDevControls(services, stores, options);
  const panelElement = findPanelElement();
  const app = <App environment={{ services, stores }} />;

  window.devControls = controls;
  void stores.launch.getState().launchApp();

  if (panelElement) createRoot(panelElement).render(<ControlPanel controls={controls} />);

  registerRootComponent(() => (
    <SafeAreaProvider>
      {panelElement ? <SafeAreaInsetsContext value={FRAME_INSETS}>{app}</SafeAreaInsetsContext> : app}
    </SafeAreaProvider>
  ));
}
