import { memo, type ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { mineTime } from '../../../../domain/mineTime';
import { announcementsOf } from '../../../../domain/operator/announcements';
import type { NoticeKind } from '../../../../domain/vocabulary';
import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { useMine } from '../../../hooks/useMine';
import { useOutcomes } from '../../../hooks/useOutcomes';
import { useRecords } from '../../../hooks/useRecords';
import { useUser } from '../../../hooks/useUser';
import type { Tone } from '../../../theme/theme';
import { acknowledge } from './changes';
import { Dock } from './Dock';
import type { TaskActions } from './useTaskActions';

interface NewsDockProps {
  /** The task of a tapped notification, whose news is said first. */
  taskId: string | undefined;
  actions: TaskActions;
}

const LOOKS: Record<NoticeKind, { title: string; tone: Tone; icon: IconName }> = {
  published: { title: 'New plan', tone: 'teal', icon: 'paper-plane' },
  assigned: { title: 'New', tone: 'teal', icon: 'add-circle' },
  changed: { title: 'Changed', tone: 'ochre', icon: 'create' },
  moved: { title: 'Moved', tone: 'ochre', icon: 'swap-horizontal' },
  completed: { title: 'Completed', tone: 'moss', icon: 'checkmark-circle' },
  cancelled: { title: 'Cancelled', tone: 'brick', icon: 'close-circle' },
};

/** Orders and conflicts, one task at a time, each waiting for "Got it". */
export const NewsDock = memo(function NewsDock({ taskId, actions }: NewsDockProps): ReactElement | null {
  const mine = useMine();
  const { id } = useUser();
  const { outcomes, dismiss } = useOutcomes();
  const conflicts = outcomes.filter(({ status }) => status === 'conflict');
  const waiting = useRecords((records) => announcementsOf(records, id, conflicts));
  const news = waiting.find((one) => one.id === taskId) ?? waiting[0];
  if (!news) return null;

  // A newer server may send a kind that this release lacks.
  const look = LOOKS[news.kind] ?? LOOKS.changed;
  return (
    <Dock
      {...look}
      title={dotted(look.title, news.at && mineTime(mine, news.at))}
      more={waiting.length - 1}
      onGotIt={() =>
        Promise.all([actions.tap(news.noticeIds.map(acknowledge)), ...news.conflicts.map(dismiss)])
      }
    >
      {news.conflicts.map((conflict) => (
        <AppText key={conflict.id} variant="strong">
          {conflict.reason}
        </AppText>
      ))}
      {news.lines.length > 0 && <AppText>{news.lines.join('\n')}</AppText>}
    </Dock>
  );
});
