import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import path from 'node:path';

import pRetry, { AbortError } from 'p-retry';

import { getErrorMessage } from '@/scripts/build/errorMessage';
import type { ProgressDisplay } from '@/scripts/build/progressDisplay';

import { type DownloadTask, listDownloadTasks } from './downloadTasks';
import { HttpError } from './http';
import type { PublisherUrls } from './publishers';

export const MAX_ATTEMPT_COUNT = 4;

interface DownloadOptions {
  directory: string;
  urls: PublisherUrls;
  hasRasterSheets: boolean;
  /** Doubles after each failed attempt. */
  retryDelayMs: number;
  createDisplay(taskNames: string[]): ProgressDisplay;
}

async function runWithRetries(
  task: DownloadTask,
  directory: string,
  retryDelayMs: number,
  display: ProgressDisplay,
): Promise<void> {
  const { relativePath } = task;
  const startTimeMs = performance.now();

  async function attemptTask(): Promise<void> {
    try {
      await task.fetchFile(path.join(directory, relativePath), (fraction) =>
        display.reportProgress(relativePath, fraction),
      );
    } catch (cause) {
      const error = new Error(`Download of ${relativePath} failed: ${getErrorMessage(cause)}`, { cause });
      throw cause instanceof HttpError && cause.isPermanent ? new AbortError(error) : error;
    }
  }

  await pRetry(attemptTask, { retries: MAX_ATTEMPT_COUNT - 1, minTimeout: retryDelayMs });
  display.finishTask(relativePath, performance.now() - startTimeMs);
}

/**
 * Fills or refreshes directory, one file at a time. A first download fills a sibling directory and renames it at the
 * end, because the build takes any source directory that exists to be complete. A second run resumes there.
 */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const { directory, urls, hasRasterSheets, retryDelayMs, createDisplay } = options;
  const workingDirectory = existsSync(directory) ? directory : `${directory}.partial`;
  const tasks = listDownloadTasks(urls, hasRasterSheets);
  const display = createDisplay(tasks.map((task) => task.relativePath));

  try {
    for (const task of tasks) await runWithRetries(task, workingDirectory, retryDelayMs, display);
  } finally {
    display.closeDisplay();
  }

  if (workingDirectory !== directory) await rename(workingDirectory, directory);
}
