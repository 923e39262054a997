/** Lets React Native handle touches and render before long work continues. A resolved promise alone would not. */
export function yieldToInterface(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
