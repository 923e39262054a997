import type { AppDriver } from '@/dev/browser/appDriver';
import type { DevOptions } from '@/dev/simulation/devOptions';

/** showToast runs before each picture, because a toast does not outlast a change of colour scheme. */
type CaptureScreen = (pictureName: string, showToast?: () => Promise<void>) => Promise<void>;

/** One run of a freshly installed app. Each file of scenes/ exports an array of them as SCENES. */
export interface Scene {
  name: string;
  devOptions?: Partial<DevOptions>;
  /** A main scene is also captured on the small phone. */
  isMain?: boolean;
  /** Drives the app, and calls captureScreen for each state. Each call saves a light and a dark picture. */
  playScene(app: AppDriver, captureScreen: CaptureScreen): Promise<void>;
}
