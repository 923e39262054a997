import { types } from 'node:util';

export function getErrorMessage(error: unknown): string {
  return types.isNativeError(error) ? error.message : String(error);
}
