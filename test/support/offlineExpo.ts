import { OFFLINE_EXPO_ENVIRONMENT, runExpo } from '@/scripts/ios/expoCli';

/** Runs an Expo command as a release build would, but with no network. Only its errors are printed. */
export function runExpoOffline(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  return runExpo(expoArguments, {
    projectDirectory,
    environment: { ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
