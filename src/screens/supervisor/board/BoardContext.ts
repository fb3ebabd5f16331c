import { createContext, use } from 'react';
import type { Remedy } from '../../../../domain/board/flag';
import type { Queued } from '../../../../domain/board/orders';
import type { BoardScope } from '../../../../domain/board/scope';
import type { UnitTime } from '../../../../domain/figures/unitTime';
import type { Shift } from '../../../../domain/records';
import type { Records } from '../../../../domain/RecordStore';
import type { Instant } from '../../../../domain/time';

/** Something that a supervisor does in a sheet. */
export type Command =
  | Exclude<Remedy, { action: 'plan' }>
  | { action: 'carryOver'; taskId: string }
  | { action: 'addTask'; placeId?: string; operatorId?: string };

export interface Board {
  scope: BoardScope;
  shift: Shift;
  /** The records to select from, for a shift that the device no longer holds. */
  from: Records | undefined;
  /** Likewise its units' minutes, which only the server can work out. */
  olderUnitTimes: Record<string, UnitTime> | undefined;
  queued: Queued;
  open: (command: Command) => void;
}

export const BoardContext = createContext<Board | null>(null);
// Apart from the board, so that a tick or a poll redraws a few words and not the rows around them.
export const NowContext = createContext<Instant>('');
export const PresenceContext = createContext<Record<string, Instant> | undefined>(undefined);

export function useBoard(): Board {
  const board = use(BoardContext);
  if (!board) throw new Error('useBoard needs a BoardProvider above it');
  return board;
}
