import type { AppDriver } from '@/dev/browser/appDriver';
import type { DevOptions } from '@/dev/simulation/devOptions';

/** One run of a freshly installed app. Each file of scenes/ exports an array of them as SCENES. */
export interface Scene {
  name: string;
  devOptions?: Partial<DevOptions>;
  /** A main scene is also captured on the small phone. */
  isMain?: boolean;
  /** Drives the app, and calls captureScreen for each state. Each call saves a light and a dark picture. */
  playScene(app: AppDriver, captureScreen: (pictureName: string) => Promise<void>): Promise<void>;
}
