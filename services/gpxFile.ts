import { MAX_GPX_SIZE_BYTES } from '@/domain/gpx/gpxErrors';
import { parseGpx, type GpxParseResult } from '@/domain/gpx/parseGpx';

import type { IncomingFile } from './fileExchange';
import { yieldToInterface } from './yieldToInterface';

/** Never rejects. A file over the size limit is not read. */
export async function readGpxFile(file: IncomingFile): Promise<GpxParseResult> {
  if (file.sizeBytes > MAX_GPX_SIZE_BYTES) return { ok: false, errorCode: 'tooLarge' };

  let text;
  try {
    text = await file.readText();
  } catch {
    return { ok: false, errorCode: 'unreadable' };
  }

  // The parse blocks the JavaScript thread, so the caller's progress indicator must render first.
  await yieldToInterface();
  return parseGpx(text, file.name);
}
