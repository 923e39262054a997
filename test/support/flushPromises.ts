/** Waits until every promise chain that needs no timer has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
