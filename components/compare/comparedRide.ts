import type { SessionDetail } from '@/src/domain/session';

/** A ride with the short name and the colour that identify it in every table and chart. */
export interface ComparedRide extends SessionDetail {
  name: string;
  color: string;
}

export interface ComparedPair {
  later: ComparedRide;
  earlier: ComparedRide;
}
