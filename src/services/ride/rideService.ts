import { createStore } from 'zustand/vanilla';

import type { BikeLink, HrLink, LinkStatus } from '@/src/bluetooth/link';
import type { RecordingRepository } from '@/src/db/recordingRepository';
import type { RecordsRepository } from '@/src/db/recordsRepository';
import type { UnfinishedRide } from '@/src/domain/checkpoint';
import { buildRaceReference, type RaceReference } from '@/src/domain/race';
import { getComparisonKey } from '@/src/domain/score';
import type { WorkoutStructure } from '@/src/domain/workout';
import { createEmitter } from '@/src/utils/emitter';

import type { PlatformServices } from '../platformServices';
import { createSuspensionAwareClock } from '../suspensionAwareClock';
import { ActiveRide } from './ActiveRide';
import { buildNewRide, getLeadInSec } from './newRide';
import { createRideArchive, type ArchiveDependencies } from './rideArchive';
import type { EffectDependencies } from './RideEffects';
import { createRideRecovery } from './rideRecovery';
import { IDLE_RIDE_STATE, type RideCue, type RideService, type RideState } from './rideState';
import { SensorReadings } from './SensorReadings';
import { SessionRecorder, type RecorderOpening } from './SessionRecorder';

interface Dependencies
  extends ArchiveDependencies, EffectDependencies, Pick<PlatformServices, 'clock' | 'appState'> {
  recordingRepository: RecordingRepository;
  recordsRepository: RecordsRepository;
  bikeLink: BikeLink;
  hrLink: HrLink;
  /** A transfer can hold the query queue for seconds, or delete the rows of a new ride. */
  isTransferInProgress(): boolean;
}

/** Routes packets, link changes, app state changes and the rider's controls to the ride in progress. */
export function createRideService(dependencies: Dependencies): RideService {
  const { bikeLink, hrLink, clock, appState, settingsStore, createId } = dependencies;
  const store = createStore<RideState>(() => IDLE_RIDE_STATE);
  const cues = createEmitter<RideCue>();
  const readings = new SensorReadings();
  const getNowMs = createSuspensionAwareClock(clock, appState);
  const archive = createRideArchive(dependencies);
  let ride: ActiveRide | null = null;
  let lastBikeId = bikeLink.store.getState().device?.id;

  const recovery = createRideRecovery({
    ...dependencies,
    archive,
    isRideActive: () => ride !== null,
    onChange: (interruptedRide) => store.setState({ interruptedRide }),
  });

  /** The path of every event: the ride catches up with the clock before `applyEvent` changes anything. */
  function processEvent(applyEvent?: (nowMs: number) => void): void {
    const nowMs = getNowMs();
    ride?.recorder.advanceClock(nowMs);
    applyEvent?.(nowMs);
    if (ride?.writer.outcome) closeRide();
    else ride?.publish(nowMs);
  }

  function openRide(unfinishedRide: UnfinishedRide, opening: RecorderOpening): void {
    processEvent((nowMs) => {
      const recorder = new SessionRecorder(unfinishedRide, opening, readings, nowMs);
      const rideDependencies = {
        store,
        readings,
        archive,
        onCue: cues.emit,
        requestUpdate: () => processEvent(),
      };
      const newRide = new ActiveRide(recorder, { ...dependencies, ...rideDependencies });
      ride = newRide;
      if (bikeLink.store.getState().state !== 'connected') newRide.bikeLoss.beginLoss(nowMs);
      newRide.open(nowMs);
      void loadRaceReference(recorder.setup.structure).then((reference) => {
        processEvent(() => (newRide.raceReference = reference));
      });
    });
  }

  function closeRide(): void {
    const closedRide = ride;
    ride = null;
    closedRide?.close();
  }

  /** A failed read only leaves the ride without its race. */
  async function loadRaceReference(structure: WorkoutStructure | null): Promise<RaceReference | null> {
    try {
      const best =
        structure && (await dependencies.recordsRepository.getBestAttempt(getComparisonKey(structure)));
      const detail = best && (await dependencies.sessionRepository.getSessionDetail(best.id));
      return detail && buildRaceReference(detail);
    } catch {
      return null;
    }
  }

  function applyBikeStatus({ state, device }: LinkStatus, nowMs: number): void {
    if (device && device.id !== lastBikeId) {
      // Another console's counters have no relation to the last one's.
      readings.clearCounterBaselines();
      lastBikeId = device.id;
    }
    if (state === 'connected') return;
    readings.expireBikeValues();
    ride?.bikeLoss.beginLoss(nowMs);
  }

  const unsubscribers = [
    bikeLink.subscribeToReadings((reading) =>
      processEvent((nowMs) => {
        const bikeUpdate = readings.addBikeReading(reading, nowMs);
        ride?.recorder.applyBikeUpdate(bikeUpdate);
        ride?.bikeLoss.endLoss();
      }),
    ),
    hrLink.subscribeToReadings((reading) => processEvent((nowMs) => readings.addHrReading(reading, nowMs))),
    bikeLink.store.subscribe((status) => processEvent((nowMs) => applyBikeStatus(status, nowMs))),
    hrLink.store.subscribe(({ state }) =>
      processEvent(() => {
        if (state !== 'connected') readings.expireHrValue();
      }),
    ),
    appState.subscribe(() => processEvent(() => ride?.writer.requestWrite())),
    appState.subscribe(recovery.refreshOffer),
  ];

  return {
    store,
    subscribeToCues: cues.subscribe,

    startRide(request) {
      if (ride || dependencies.isTransferInProgress()) return false;
      recovery.withdrawOffer();
      const context = {
        id: createId(),
        settings: settingsStore.getState(),
        wallClockMs: clock.getWallClockMs(),
      };
      openRide(buildNewRide(request, context), { getReadySec: getLeadInSec(request) });
      return true;
    },
    pause: () => processEvent(() => ride?.recorder.pause()),
    resume: () => processEvent(() => ride?.recorder.resume()),
    requestSkip: () => processEvent(() => ride?.recorder.requestSkip()),
    cancelSkip: () => processEvent(() => ride?.recorder.cancelSkip()),
    skipNow: () => processEvent(() => ride?.recorder.skipNow()),
    keepWaiting: () => processEvent((nowMs) => ride?.bikeLoss.postponePrompt(nowMs)),
    end: () => processEvent(() => ride?.recorder.end()),
    discard: () => processEvent(() => ride?.discard()),
    retryWrite: () => processEvent(() => ride?.writer.requestWrite()),
    clearOutcome: () => store.setState({ outcome: null }),

    loadInterruptedRide: recovery.loadRide,
    saveInterruptedRide: recovery.saveRide,
    discardInterruptedRide: recovery.discardRide,
    continueInterruptedRide() {
      const interruptedRide = ride ? null : recovery.takeRideToContinue();
      if (interruptedRide) openRide(interruptedRide, 'paused');
      return interruptedRide !== null;
    },

    stop() {
      for (const unsubscribe of unsubscribers) unsubscribe();
      closeRide();
    },
  };
}
