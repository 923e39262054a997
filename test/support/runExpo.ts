import { execFileSync } from 'node:child_process';

import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '@/scripts/ios/expoCli';

export function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): void {
  const env = { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, NODE_ENV: 'production' as const, ...environment };

  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], { cwd: projectDirectory, env, stdio: 'pipe' });
}
