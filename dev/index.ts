import './panel/panel.css';
import './standIns/phoneLook.css';

import { showPhoneFrame, shouldShowPhoneFrame } from './panel/phoneFrame';
import { startApp } from './startApp';

if (shouldShowPhoneFrame()) showPhoneFrame();
else startApp();
