import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MB = 1_000_000;
const MAX_PHONE_DATA_SIZE_MB = 200;

/** Returns the size of the files under directory in MB, rounded up. Throws if the app may not bundle that much. */
export function checkPhoneDataSize(directory: string): number {
  const byteCount = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((relativePath) => statSync(path.join(directory, relativePath)))
    .filter((entry) => entry.isFile())
    .reduce((total, file) => total + file.size, 0);
  const sizeMb = Math.ceil(byteCount / BYTES_PER_MB);

  if (sizeMb > MAX_PHONE_DATA_SIZE_MB) {
    throw new Error(
      `The park data in ${directory} is ${sizeMb} MB, above the phone's limit of ${MAX_PHONE_DATA_SIZE_MB} MB. ` +
        'Lower the qualities of PHONE_ENCODING in scripts/tiles/tilePlan.ts and build again.',
    );
  }
  return sizeMb;
}
