import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

export const BUILD_REPORT_FILE_NAME = 'build-report.json';

const stageRecordSchema = z.object({
  fingerprint: z.string(),
  outputs: z.array(z.string()),
  isSample: z.boolean(),
  tileZooms: z.object({ minZoom: z.number(), maxZoom: z.number(), detailZoom: z.number().nullable() }),
  durationMs: z.number(),
  warnings: z.array(z.string()),
});

/** The run of a stage that produced its current outputs. */
export type StageRecord = z.infer<typeof stageRecordSchema>;

/** Keyed by stage name. */
export type BuildReport = Record<string, StageRecord>;

/** A missing or unreadable report is empty, which makes every stage stale. */
export function readBuildReport(parkDirectory: string): BuildReport {
  try {
    const text = readFileSync(path.join(parkDirectory, BUILD_REPORT_FILE_NAME), 'utf8');

    return z.record(z.string(), stageRecordSchema).parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/** Each warning as "stage: message". */
export function listWarnings(report: BuildReport, stageNames = Object.keys(report)): string[] {
  return stageNames.flatMap((name) => report[name]?.warnings.map((message) => `${name}: ${message}`) ?? []);
}
