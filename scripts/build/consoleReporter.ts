import { createProgressDisplay, formatSeconds, type ProgressDisplay } from './progressDisplay';
import type { BuildReporter } from './types';

/** Writes to standard error, which leaves standard output to the command that needed the build. */
export function createConsoleReporter(): BuildReporter {
  const startTimeMs = performance.now();
  let display: ProgressDisplay | undefined;

  return {
    startBuild(sourceDescription, stageNames) {
      console.error(`Building park data from ${sourceDescription}`);
      display = createProgressDisplay(stageNames);
    },
    reportProgress: (stageName, fraction) => display?.reportProgress(stageName, fraction),
    finishStage: (stageName, durationMs) => display?.finishTask(stageName, durationMs),
    stopProgress: () => display?.closeDisplay(),
    finishBuild(outputDirectory, warnings) {
      const outcome = display ? `was built in ${formatSeconds(performance.now() - startTimeMs)}` : 'is up to date';

      warnings.forEach((warning) => console.error(`Warning from ${warning}`));
      console.error(`Park data in ${outputDirectory} ${outcome}.`);
    },
  };
}
