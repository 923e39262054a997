import { truncateSync } from 'node:fs';
import path from 'node:path';

import { checkPhoneDataSize } from '@/scripts/build/phoneDataSize';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';

/** 50 MB of records and one nested tile. The files are sparse, so they use no disk space. */
function createParkDirectory(tileByteCount: number): string {
  const directory = createTemporaryDirectory({ 'walks.json': '', 'tiles/8/126/82.webp': '' });
  truncateSync(path.join(directory, 'walks.json'), 50_000_000);
  truncateSync(path.join(directory, 'tiles/8/126/82.webp'), tileByteCount);

  return directory;
}

it('accepts exactly 200 MB', () => {
  expect(checkPhoneDataSize(createParkDirectory(150_000_000))).toBe(200);
});

it('rejects one byte more than 200 MB', () => {
  expect(() => checkPhoneDataSize(createParkDirectory(150_000_001))).toThrow(
    "201 MB, above the phone's limit of 200 MB",
  );
});
