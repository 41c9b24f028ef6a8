import type { RecordingRepository } from '@/src/db/recordingRepository';
import type { Clock } from '@/src/utils/clock';

import type { RideArchive } from './rideArchive';
import type { RideOutcome } from './rideState';
import type { SessionRecorder } from './SessionRecorder';

const BATCH_SAMPLE_COUNT = 2;
const RETRY_INTERVAL_MS = 2000;

export interface WriterDependencies {
  recordingRepository: RecordingRepository;
  archive: RideArchive;
  clock: Clock;
}

/**
 * Keeps the database up to date with a recorder, one write at a time. Each write covers everything since the
 * last successful one, so a failure loses nothing. It has no timer: the owner calls `writeIfDue`.
 */
export class RideWriter {
  hasFailure = false;
  /** Set once the ended ride is saved or deleted. */
  outcome: RideOutcome | null = null;

  private storedSampleCount: number;
  private storedRevision: string | null = null;
  private isWriting = false;
  private isDiscarded = false;
  private retryAtMs = -Infinity;

  constructor(
    private readonly recorder: SessionRecorder,
    private readonly dependencies: WriterDependencies,
    private readonly onWriteSettled: () => void,
  ) {
    this.storedSampleCount = recorder.samples.length;
  }

  /** Makes a write due now, whatever the batch size and the retry interval. */
  requestWrite(): void {
    this.storedRevision = null;
    this.retryAtMs = -Infinity;
  }

  markDiscarded(): void {
    this.isDiscarded = true;
  }

  writeIfDue(nowMs: number): void {
    const hasFullBatch = this.recorder.samples.length - this.storedSampleCount >= BATCH_SAMPLE_COUNT;
    const isDue = this.hasFailure || hasFullBatch || this.storedRevision !== this.getRevision();
    if (isDue && !this.isWriting && !this.outcome && nowMs >= this.retryAtMs) void this.write(nowMs);
  }

  /** Changes at each transition, pause, resume and end. */
  private getRevision(): string {
    return `${this.recorder.status}:${this.recorder.sequencer.boundaries.length}`;
  }

  private async write(nowMs: number): Promise<void> {
    this.isWriting = true;
    this.storedRevision = this.getRevision();
    try {
      if (this.recorder.status === 'saving') this.outcome = await this.finishRide();
      else await this.saveProgress();
      this.hasFailure = false;
    } catch {
      this.hasFailure = true;
      this.retryAtMs = nowMs + RETRY_INTERVAL_MS;
    }
    this.isWriting = false;
    this.onWriteSettled();
  }

  private async saveProgress(): Promise<void> {
    const { setup, samples, status } = this.recorder;
    const sampleCount = samples.length;
    // The row is created with the first sample, so that every unfinished ride is worth recovering.
    if (sampleCount === 0) return;
    await this.dependencies.recordingRepository.saveProgress({
      setup,
      state: status === 'paused' || status === 'autoPaused' ? 'paused' : 'active',
      newSamples: samples.slice(this.storedSampleCount),
      checkpoint: this.recorder.getCheckpoint(),
      writtenAt: this.dependencies.clock.getWallClockMs(),
    });
    this.storedSampleCount = sampleCount;
  }

  private async finishRide(): Promise<RideOutcome> {
    const { setup, samples } = this.recorder;
    if (this.isDiscarded || samples.length === 0) {
      if (this.storedSampleCount > 0) await this.dependencies.archive.deleteRide(setup.id);
      return { kind: 'discarded' };
    }
    // A kill between the two transactions leaves a recoverable ride that has every sample.
    await this.saveProgress();
    await this.dependencies.archive.saveRide({ setup, samples, checkpoint: this.recorder.getCheckpoint() });
    return { kind: 'saved', sessionId: setup.id };
  }
}
