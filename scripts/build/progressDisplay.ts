import { MultiBar, Presets, type SingleBar } from 'cli-progress';

/** Where bars cannot be redrawn, as in a CI log, a task prints its progress at most this often. */
const LOG_INTERVAL_MS = 15_000;

export function formatSeconds(durationMs: number): string {
  return `${(durationMs / 1000).toFixed(1)} s`;
}

export interface ProgressDisplay {
  reportProgress(taskName: string, fraction: number): void;
  finishTask(taskName: string, durationMs: number): void;
  closeDisplay(): void;
}

function createBarDisplay(taskNames: string[]): ProgressDisplay {
  const nameWidth = Math.max(...taskNames.map((name) => name.length));
  const multiBar = new MultiBar({ format: '  {name} {bar} {percentage}% {elapsed}' }, Presets.shades_classic);
  const bars: Record<string, SingleBar> = Object.fromEntries(
    taskNames.map((name) => [name, multiBar.create(100, 0, { name: name.padEnd(nameWidth), elapsed: '' })]),
  );

  return {
    reportProgress(taskName, fraction) {
      const percentage = Math.floor(fraction * 100);
      if (percentage === Math.round(bars[taskName].getProgress() * 100)) return;

      bars[taskName].update(percentage);
      // A synchronous task blocks the timer that would redraw the bars.
      multiBar.update();
    },
    finishTask: (taskName, durationMs) => bars[taskName].update(100, { elapsed: formatSeconds(durationMs) }),
    closeDisplay: () => multiBar.stop(),
  };
}

function createLogDisplay(): ProgressDisplay {
  let lastLogTimeMs = performance.now();

  return {
    reportProgress(taskName, fraction) {
      if (performance.now() - lastLogTimeMs < LOG_INTERVAL_MS) return;

      lastLogTimeMs = performance.now();
      console.error(`  ${taskName}: ${Math.floor(fraction * 100)}%`);
    },
    finishTask: (taskName, durationMs) => console.error(`  ${taskName}: done in ${formatSeconds(durationMs)}`),
    closeDisplay: () => undefined,
  };
}

/** One bar for each task, on standard error. */
export function createProgressDisplay(taskNames: string[]): ProgressDisplay {
  return process.stderr.isTTY ? createBarDisplay(taskNames) : createLogDisplay();
}
