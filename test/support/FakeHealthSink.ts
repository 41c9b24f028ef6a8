import {
  canSaveWorkout,
  type HealthPermission,
  type HealthSink,
  type HealthWorkout,
} from '@/src/services/health/healthSink';

const PERMISSIONS_BY_BEHAVIOR = {
  grant: { status: 'granted' },
  partlyGrant: { status: 'partial', deniedKinds: ['heartRate', 'power'] },
  deny: { status: 'denied' },
  /** Grants the permission and rejects every save. */
  fail: { status: 'granted' },
  /** Grants the permission and holds every save until the behavior changes. */
  stall: { status: 'granted' },
  updateRequired: { status: 'updateRequired' },
  unavailable: { status: 'unavailable' },
} as const satisfies Record<string, HealthPermission>;

export type FakeHealthBehavior = keyof typeof PERMISSIONS_BY_BEHAVIOR;

/** An in-memory health store. The browser preview uses it too, so it imports neither Node nor Jest. */
export class FakeHealthSink implements HealthSink {
  readonly storeName = 'Apple Health';
  readonly settingsDirections = 'In Health, tap your picture, then Apps, then Squall.';

  /** What the store holds, by session id. */
  readonly workouts = new Map<string, HealthWorkout>();
  requestCount = 0;
  saveCount = 0;
  openSettingsCount = 0;

  private behavior: FakeHealthBehavior;
  private readonly stalledSaves: (() => void)[] = [];

  constructor(behavior: FakeHealthBehavior = 'grant') {
    this.behavior = behavior;
  }

  getBehavior(): FakeHealthBehavior {
    return this.behavior;
  }

  /** Sets the answer to the first request. After that request, it acts as a change in the system settings. */
  setBehavior(behavior: FakeHealthBehavior): void {
    this.behavior = behavior;
    for (const resumeSave of this.stalledSaves.splice(0)) resumeSave();
  }

  async getPermission(): Promise<HealthPermission> {
    const isStorePresent = this.behavior !== 'unavailable' && this.behavior !== 'updateRequired';
    if (isStorePresent && this.requestCount === 0) return { status: 'undetermined' };
    return PERMISSIONS_BY_BEHAVIOR[this.behavior];
  }

  async requestPermission(): Promise<HealthPermission> {
    this.requestCount += 1;
    return this.getPermission();
  }

  async saveWorkout(workout: HealthWorkout): Promise<string> {
    this.saveCount += 1;
    if (this.behavior === 'stall') await new Promise<void>((resolve) => this.stalledSaves.push(resolve));

    const permission = await this.getPermission();
    if (!canSaveWorkout(permission))
      throw new Error(`cannot save with permission status ${permission.status}`);
    if (this.behavior === 'fail') throw new Error(`simulated failure to save session ${workout.sessionId}`);

    const deniedSeries = permission.status === 'partial' ? { heartRateBpm: [], powerWatts: [] } : {};
    this.workouts.set(workout.sessionId, { ...workout, ...deniedSeries });
    return `health-${workout.sessionId}`;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}
