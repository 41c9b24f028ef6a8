import type { SessionRepository } from '@/src/db/sessionRepository';
import type { SessionDetail } from '@/src/domain/session';

import type { DataChanges } from './dataChanges';

interface SessionService {
  /** Null unless a finished ride has this id. */
  getSessionDetail(id: string): Promise<SessionDetail | null>;
  /** Leaves the ride's record in the health store. */
  deleteSession(id: string): Promise<void>;
}

interface SessionDependencies {
  sessionRepository: SessionRepository;
  dataChanges: DataChanges;
}

export function createSessionService({
  sessionRepository,
  dataChanges,
}: SessionDependencies): SessionService {
  return {
    getSessionDetail: sessionRepository.getSessionDetail,

    async deleteSession(id) {
      await sessionRepository.deleteSession(id);
      dataChanges.emit('sessions');
    },
  };
}
