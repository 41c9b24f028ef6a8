import type { RecordsRepository } from '@/src/db/recordsRepository';
import { BEST_KINDS, isBetterBest } from '@/src/domain/bests';
import {
  RECENT_RECORD_DAY_COUNT,
  type Attempts,
  type NewRecords,
  type RankedSession,
  type Records,
} from '@/src/domain/records';
import { compareScores, getComparisonKey } from '@/src/domain/score';
import type { Session, SessionDetail } from '@/src/domain/session';
import type { WorkoutStructure } from '@/src/domain/workout';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Records are derived from the stored rides on each call, so deleting a ride restores the previous record. */
interface RecordsService {
  /** Null when no ranked attempt is comparable with `structure`. */
  getAttempts(structure: WorkoutStructure): Promise<Attempts | null>;
  /** The best comparable attempt other than `session`, earlier or later. */
  getBestOtherAttempt(session: Session): Promise<RankedSession | null>;
  getNewRecords(detail: SessionDetail): Promise<NewRecords>;
  getRecords(nowMs: number): Promise<Records>;
  /** The rides that hold a record and took it from an earlier ride. */
  getRecordSessionIds(): Promise<ReadonlySet<string>>;
}

export function createRecordsService(recordsRepository: RecordsRepository): RecordsService {
  async function findNewBests({ session, bests }: SessionDetail): Promise<NewRecords['bests']> {
    const previousRecords = await Promise.all(
      BEST_KINDS.map((kind) => recordsRepository.listBestRecords(kind, session.startedAt)),
    );
    return previousRecords.flat().flatMap((previous) => {
      const best = bests.find(({ kind, size }) => kind === previous.kind && size === previous.size);
      return best && isBetterBest(best, previous) ? [{ best, previous }] : [];
    });
  }

  async function findNewScore({ score, structure, startedAt }: Session): Promise<NewRecords['score']> {
    if (!score || !structure) return null;
    const previous = await recordsRepository.getBestAttempt(getComparisonKey(structure), {
      beforeMs: startedAt,
    });
    if (!previous || compareScores(score, previous.score) <= 0) return null;
    return {
      score,
      previous: { sessionId: previous.id, startedAt: previous.startedAt, score: previous.score },
    };
  }

  return {
    async getAttempts(structure) {
      const comparisonKey = getComparisonKey(structure);
      const best = await recordsRepository.getBestAttempt(comparisonKey);
      const latest = await recordsRepository.getLatestAttempt(comparisonKey);
      return best && latest && { best, latest };
    },

    async getBestOtherAttempt({ id, structure }) {
      return structure && recordsRepository.getBestAttempt(getComparisonKey(structure), { excludedId: id });
    },

    async getNewRecords(detail) {
      return { bests: await findNewBests(detail), score: await findNewScore(detail.session) };
    },

    async getRecords(nowMs) {
      return {
        power: await recordsRepository.listBestRecords('power'),
        recentPower: await recordsRepository.listPowerRecordsSince(nowMs - RECENT_RECORD_DAY_COUNT * DAY_MS),
        calories: [
          ...(await recordsRepository.listBestRecords('calories')),
          ...(await recordsRepository.listBestRecords('time')),
        ],
        workouts: await recordsRepository.listWorkoutRecords(),
      };
    },

    getRecordSessionIds: async () => new Set(await recordsRepository.listRecordSessionIds()),
  };
}
