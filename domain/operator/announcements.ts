import type { Notice } from '../records';
import type { Records } from '../RecordStore';
import { taskTitle } from '../taskWords';
import { compareInstants, type Instant } from '../time';
import type { NoticeKind } from '../vocabulary';

/** What the server said of changes that met someone else's. */
interface Conflict {
  recordId: string;
  code: string;
  reason: string;
}

/** All the news of one task, or of one published shift. A single "Got it" answers it. */
export interface Announcement<C> {
  id: string;
  kind: NoticeKind;
  /** When the latest order was given. */
  at: Instant | null;
  /** Oldest first, so that the last line is the one that stands. */
  lines: string[];
  noticeIds: string[];
  conflicts: C[];
}

/** Whatever stops work in hand is said before whatever adds to it. */
const URGENCY: NoticeKind[] = ['published', 'assigned', 'changed', 'completed', 'moved', 'cancelled'];

/** Work can no longer be done in a closed shift, though a total may still be owed on work that was stopped. */
function hasLapsed(records: Records, { kind, shiftId }: Notice): boolean {
  const givesWork = kind === 'published' || kind === 'assigned' || kind === 'changed';
  return givesWork && records.get('shift', shiftId)?.state === 'closed';
}

/** Oldest first. */
export function unacknowledged(records: Records, operatorId: string): Notice[] {
  return records
    .where('notice', 'userId', operatorId)
    .filter((notice) => !notice.acknowledgedAt && !hasLapsed(records, notice))
    .sort((a, b) => compareInstants(a.createdAt, b.createdAt));
}

/** What waits for an operator's "Got it", most urgent first. */
export function announcementsOf<C extends Conflict>(
  records: Records,
  operatorId: string,
  conflicts: readonly C[],
): Announcement<C>[] {
  const bySubject = new Map<string, Announcement<C>>();
  function about(id: string): Announcement<C> {
    const news = bySubject.get(id) ?? {
      id,
      kind: 'changed',
      at: null,
      lines: [],
      noticeIds: [],
      conflicts: [],
    };
    bySubject.set(id, news);
    return news;
  }

  for (const notice of unacknowledged(records, operatorId)) {
    const news = about(notice.taskId ?? notice.id);
    news.kind = notice.kind;
    news.at = notice.createdAt;
    news.lines.push(notice.text);
    news.noticeIds.push(notice.id);
  }
  for (const conflict of conflicts) {
    const news = about(conflict.recordId);
    const task = records.get('task', conflict.recordId);
    if (task && news.lines.length === 0) news.lines.push(taskTitle(records, task));
    if (conflict.code === 'task_cancelled') news.kind = 'cancelled';
    news.conflicts.push(conflict);
  }
  return Array.from(bySubject.values()).sort((a, b) => URGENCY.indexOf(b.kind) - URGENCY.indexOf(a.kind));
}
