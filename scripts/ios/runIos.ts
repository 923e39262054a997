import { buildPhoneParkData } from '@/scripts/build/buildPark';
import { runCommand } from '@/scripts/build/runCommand';

import { runExpo } from './expoCli';

/** A release build carries its JavaScript, so it works away from the Mac. Arguments to `npm run ios` replace these. */
const DEFAULT_RUN_ARGUMENTS = ['--device', '--configuration', 'Release'];

/** Expo does not let xcodebuild create provisioning profiles for a project that already names its team. */
const RUN_FAILURE_MESSAGE =
  'expo run:ios failed. If it found no provisioning profile, open ios/Gritstone.xcworkspace and run the app once from Xcode.';

runCommand(async () => {
  await buildPhoneParkData();
  if (process.platform !== 'darwin') {
    throw new Error('The park data is ready, but building the app needs a Mac with Xcode.');
  }

  const runArguments = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_RUN_ARGUMENTS;

  await runExpo(['prebuild', '--platform', 'ios']);
  await runExpo(['run:ios', ...runArguments]).catch((cause: unknown) => {
    throw new Error(RUN_FAILURE_MESSAGE, { cause });
  });
});
