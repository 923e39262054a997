import { MultiBar, Presets, type SingleBar } from 'cli-progress';

import type { BuildReporter } from './types';

/** Where bars cannot be redrawn, as in a CI log, a stage prints its progress at most this often. */
const LOG_INTERVAL_MS = 15_000;

function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

type ProgressDisplay = Pick<BuildReporter, 'reportProgress' | 'finishStage' | 'stopProgress'>;

function createBarDisplay(stageNames: string[]): ProgressDisplay {
  const nameWidth = Math.max(...stageNames.map((name) => name.length));
  const multiBar = new MultiBar({ format: '  {name} {bar} {percentage}% {duration}' }, Presets.shades_classic);
  const bars: Record<string, SingleBar> = Object.fromEntries(
    stageNames.map((name) => [name, multiBar.create(100, 0, { name: name.padEnd(nameWidth), duration: '' })]),
  );

  return {
    reportProgress(stageName, fraction) {
      const percentage = Math.floor(fraction * 100);
      if (percentage === Math.round(bars[stageName].getProgress() * 100)) return;

      bars[stageName].update(percentage);
      // A synchronous stage blocks the timer that would redraw the bars.
      multiBar.update();
    },
    finishStage: (stageName, durationMs) => bars[stageName].update(100, { duration: formatSeconds(durationMs) }),
    stopProgress: () => multiBar.stop(),
  };
}

function createLogDisplay(): ProgressDisplay {
  let lastLogTimeMs = performance.now();

  return {
    reportProgress(stageName, fraction) {
      if (performance.now() - lastLogTimeMs < LOG_INTERVAL_MS) return;

      lastLogTimeMs = performance.now();
      console.error(`  ${stageName}: ${Math.floor(fraction * 100)}%`);
    },
    finishStage: (stageName, durationMs) => console.error(`  ${stageName}: done in ${formatSeconds(durationMs)}`),
    stopProgress: () => undefined,
  };
}

/** Writes to standard error, which leaves standard output to the command that needed the build. */
export function createConsoleReporter(): BuildReporter {
  const startTimeMs = performance.now();
  let display: ProgressDisplay | undefined;

  return {
    startBuild(sourceDescription, stageNames) {
      console.error(`Building park data from ${sourceDescription}`);
      display = process.stderr.isTTY ? createBarDisplay(stageNames) : createLogDisplay();
    },
    reportProgress: (stageName, fraction) => display?.reportProgress(stageName, fraction),
    finishStage: (stageName, durationMs) => display?.finishStage(stageName, durationMs),
    stopProgress: () => display?.stopProgress(),
    finishBuild(outputDirectory, warnings) {
      const outcome = display ? `was built in ${formatSeconds(performance.now() - startTimeMs)}` : 'is up to date';

      warnings.forEach((warning) => console.error(`Warning from ${warning}`));
      console.error(`Park data in ${outputDirectory} ${outcome}.`);
    },
  };
}
