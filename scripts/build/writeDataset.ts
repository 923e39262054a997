import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ParkDataset } from '@/services/parkData';

/** Writes value as the JSON file that dataset reads. */
export function writeJsonDataset<Value>(directory: string, dataset: ParkDataset<Value>, value: Value): Promise<void> {
  return writeFile(path.join(directory, dataset.fileName), JSON.stringify(value));
}
