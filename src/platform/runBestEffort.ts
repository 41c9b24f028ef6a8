/** Starts `action` and discards its failure, thrown or rejected, for effects that a ride can do without. */
export function runBestEffort(action: () => Promise<unknown>): void {
  new Promise((resolve) => resolve(action())).catch(() => undefined);
}
