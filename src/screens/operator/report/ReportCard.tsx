import type { ReactElement } from 'react';
import { dotted } from '../../../../domain/descriptions';
import { mineTime } from '../../../../domain/mineTime';
import type { DelayEvent } from '../../../../domain/records';
import { outageOf } from '../../../../domain/rules/assignment';
import { minutesBetween, type Instant } from '../../../../domain/time';
import { formatDuration, label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useToast } from '../../../components/feedback/Toast';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { useMine } from '../../../hooks/useMine';
import { useRecords } from '../../../hooks/useRecords';
import { SyncMark } from '../SyncMark';
import { useSave } from '../useSave';

export function ReportCard({ report, now }: { report: DelayEvent; now: Instant }): ReactElement {
  const mine = useMine();
  const save = useSave();
  const toast = useToast();
  const { id, equipmentId, placeId, note, startAt, endAt } = report;
  const reason = label(report.category);
  const subject = useRecords((records) =>
    dotted(
      outageOf(records, equipmentId) ?? records.get('equipment', equipmentId)?.code,
      records.get('place', placeId)?.name,
    ),
  );
  const from = mineTime(mine, startAt);

  async function end(): Promise<void> {
    const refusal = await save([{ entity: 'delay', op: 'update', recordId: id, payload: { action: 'end' } }]);
    if (refusal) toast(refusal, 'brick');
    else toast('Report ended');
  }

  return (
    <Card
      title={reason}
      label={`${reason} report`}
      edge={endAt ? 'neutral' : 'ochre'}
      badge={
        endAt ? (
          <Badge icon="checkmark-circle" label="Ended" />
        ) : (
          <Badge tone="ochre" icon="time" label="Open" />
        )
      }
    >
      {!!(subject || note) && (
        <VStack gap={4}>
          {!!subject && <AppText variant="strong">{subject}</AppText>}
          {!!note && <AppText>{note}</AppText>}
        </VStack>
      )}
      <HStack wrap spread>
        <VStack gap={4}>
          <AppText soft>
            {dotted(
              endAt ? `${from}–${mineTime(mine, endAt)}` : `Since ${from}`,
              formatDuration(minutesBetween(startAt, endAt ?? now)),
            )}
          </AppText>
          <SyncMark recordId={id} />
        </VStack>
        {!endAt && (
          <Button
            size="glove"
            kind="outline"
            icon="stop"
            label="End"
            name={`End ${reason} report`}
            onPress={end}
          />
        )}
      </HStack>
    </Card>
  );
}
