import { App } from '@/app/App';
import { createAppStores } from '@/store/appStores';
import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ControlPanel } from './panel/ControlPanel';
import { findPanelElement } from './panel/phoneFrame';
import { createDevControls } from './simulation/devControls';
import { loadDevOptions } from './simulation/devOptions';
import { createDevServices } from './standIns/devServices';

export function startApp(): void {
  const options = loadDevOptions();
  const services = createDevServices(options);
  const stores = createAppStores(services);
  const controls = createDevControls(services, stores, options);
  const panelElement = findPanelElement();

  window.devControls = controls;
  void stores.launch.getState().launchApp();

  if (panelElement) {
    document.body.classList.add('framed');
    createRoot(panelElement).render(<ControlPanel controls={controls} />);
  }

  registerRootComponent(() => (
    <SafeAreaProvider>
      <App environment={{ services, stores }} />
    </SafeAreaProvider>
  ));
}
