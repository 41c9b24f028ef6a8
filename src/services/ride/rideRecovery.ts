import type { RecordingRepository, StoredRide } from '@/src/db/recordingRepository';
import type { UnfinishedRide } from '@/src/domain/checkpoint';
import { isSampleMissing } from '@/src/domain/samples';
import { getNextStep } from '@/src/domain/steps';
import type { Clock } from '@/src/utils/clock';

import type { RideArchive } from './rideArchive';
import type { InterruptedRide } from './rideState';

const CONTINUE_LIMIT_MS = 30 * 60 * 1000;

interface Dependencies {
  recordingRepository: RecordingRepository;
  archive: RideArchive;
  clock: Clock;
  isRideActive(): boolean;
  onChange(interruptedRide: InterruptedRide | null): void;
}

function describeRide({ setup, samples, checkpoint }: StoredRide, awayMs: number): InterruptedRide {
  const lastSample = samples.findLast((sample) => !isSampleMissing(sample));
  const hasStepsLeft =
    !setup.structure || getNextStep(setup.structure, checkpoint.boundaries.at(-1)) !== null;
  return {
    sessionId: setup.id,
    mode: setup.mode,
    workoutName: setup.workoutName,
    startedAt: setup.startedAt,
    activeSec: samples.length,
    calories: lastSample?.calories ?? 0,
    distanceM: lastSample?.distanceM ?? 0,
    canContinue: hasStepsLeft && awayMs < CONTINUE_LIMIT_MS,
  };
}

/** Offers the rides that an earlier process left unfinished, one at a time, newest first. */
export function createRideRecovery({
  recordingRepository,
  archive,
  clock,
  isRideActive,
  onChange,
}: Dependencies) {
  let offer: { ride: StoredRide; description: InterruptedRide } | null = null;
  let isResolving = false;

  const getAwayMs = (ride: StoredRide) => Math.max(0, clock.getWallClockMs() - ride.writtenAt);

  function setOffer(ride: StoredRide | null): void {
    offer = ride && { ride, description: describeRide(ride, getAwayMs(ride)) };
    onChange(offer && offer.description);
  }

  /** The offer can stay unanswered for longer than `CONTINUE_LIMIT_MS`. */
  function refreshOffer(): void {
    if (offer?.description.canContinue && getAwayMs(offer.ride) >= CONTINUE_LIMIT_MS) setOffer(offer.ride);
  }

  async function loadRide(): Promise<void> {
    const ride = await recordingRepository.getUnfinishedRide();
    // The process can outlive its screen: the row of a running ride is not an interrupted one.
    if (!isRideActive()) setOffer(ride);
  }

  /** A failed `action` rejects and keeps the offer. A call made while one is pending does nothing. */
  async function resolveOffer(action: (ride: StoredRide) => Promise<void>): Promise<string | null> {
    if (!offer || isResolving) return null;
    const { ride } = offer;
    isResolving = true;
    try {
      await action(ride);
      setOffer(null);
      // An older ride that cannot be read now is offered at the next launch.
      await loadRide().catch(() => undefined);
      return ride.setup.id;
    } finally {
      isResolving = false;
    }
  }

  return {
    loadRide,
    refreshOffer,
    /** The ride stays in the database, and is offered at the next launch. */
    withdrawOffer: () => setOffer(null),
    saveRide: () => resolveOffer(archive.saveRide),
    discardRide: async () => void (await resolveOffer((ride) => archive.deleteRide(ride.setup.id))),

    /** Withdraws the offer and returns its ride, with the time away as a pause. Null when it cannot continue. */
    takeRideToContinue(): UnfinishedRide | null {
      refreshOffer();
      if (!offer?.description.canContinue || isResolving) return null;
      const { ride } = offer;
      const awayPause = { atSec: ride.samples.length, durationMs: getAwayMs(ride) };
      setOffer(null);
      return { ...ride, checkpoint: { ...ride.checkpoint, pauses: [...ride.checkpoint.pauses, awayPause] } };
    },
  };
}
