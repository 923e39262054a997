import type { z } from 'zod';

const TRANSIENT_CLIENT_STATUSES = [408, 429];

export class HttpError extends Error {
  /** Whether repeating the request cannot succeed. */
  readonly isPermanent: boolean;

  constructor(url: string, status: number) {
    super(`${url} returned HTTP ${status}`);
    this.isPermanent = status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
  }
}

/** Follows redirects, and throws HttpError for any status but success. Node ends a transfer that stalls for 300 s. */
export async function fetchResponse(url: string, method: 'GET' | 'HEAD' = 'GET'): Promise<Response> {
  const response = await fetch(url, { method }).catch((cause: unknown) => {
    throw new Error(`${url} cannot be reached`, { cause });
  });
  if (response.ok) return response;

  await response.body?.cancel();
  throw new HttpError(url, response.status);
}

export async function fetchJson<Value>(url: string, schema: z.ZodType<Value>): Promise<Value> {
  const body: unknown = await (await fetchResponse(url)).json();
  const result = schema.safeParse(body);
  if (!result.success) throw new Error(`${url} returned an unexpected body: ${JSON.stringify(body).slice(0, 200)}`);

  return result.data;
}
