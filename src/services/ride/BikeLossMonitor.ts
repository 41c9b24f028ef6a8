const PROMPT_DELAY_MS = 60_000;

/** Decides when a rider who has lost the bike is offered End or Keep waiting. */
export class BikeLossMonitor {
  private promptAtMs: number | null = null;

  /** A failed reconnect is part of the loss in progress. */
  beginLoss(nowMs: number): void {
    this.promptAtMs ??= nowMs + PROMPT_DELAY_MS;
  }

  endLoss(): void {
    this.promptAtMs = null;
  }

  postponePrompt(nowMs: number): void {
    if (this.isLost()) this.promptAtMs = nowMs + PROMPT_DELAY_MS;
  }

  isLost(): boolean {
    return this.promptAtMs !== null;
  }

  isPromptDue(nowMs: number): boolean {
    return this.promptAtMs !== null && nowMs >= this.promptAtMs;
  }
}
