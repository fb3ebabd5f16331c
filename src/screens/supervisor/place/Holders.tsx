import type { ReactElement } from 'react';
import type { Holder } from '../../../../domain/board/flag';
import type { TaskLine } from '../../../../domain/board/taskLine';
import { describeUnit, dotted } from '../../../../domain/descriptions';
import type { Task } from '../../../../domain/records';
import { isFinished } from '../../../../domain/vocabulary';
import { label } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { equipmentIcon } from '../../../components/icons';
import { IconTile } from '../../../components/IconTile';
import { Initials } from '../../../components/Initials';
import { HStack } from '../../../components/layout/HStack';
import { VStack } from '../../../components/layout/VStack';
import { statusLook } from '../../../components/mine/statusLooks';
import { UnitCode } from '../../../components/mine/UnitCode';
import { Stretch } from '../../../components/Stretch';
import { useRecords } from '../../../hooks/useRecords';
import { useBoard } from '../board/BoardContext';
import { LastHeard } from '../board/timeWords';

/** A task's operator and unit, each with its own Reassign, so that no tap goes on saying which. */
export function Holders({ task, line }: { task: Task; line: TaskLine }): ReactElement {
  const { open } = useBoard();
  const unit = useRecords((records) => records.get('equipment', task.equipmentId));

  if (line.closed || isFinished(task.status)) {
    return (
      <HStack wrap>
        <AppText>{line.operator ?? 'No operator'}</AppText>
        {!!line.unitCode && <UnitCode code={line.unitCode} />}
      </HStack>
    );
  }

  function reassign(holder: Holder, what: string): ReactElement {
    const verb = task[holder] ? 'Reassign' : 'Assign';
    const needed = holder === 'operatorId' ? !line.operator : line.unitTrouble;
    return (
      <Button
        kind={needed ? 'solid' : 'outline'}
        label={verb}
        name={`${verb} ${what}`}
        onPress={() => open({ action: 'reassign', holder, taskIds: [task.id] })}
      />
    );
  }

  const trouble = line.unitTrouble ? statusLook(line.unitTrouble).tone : undefined;
  return (
    <VStack gap={8}>
      <HStack wrap>
        {line.operator ? (
          <Initials name={line.operator} />
        ) : (
          <IconTile icon="person-add" tone="ochre" size={40} />
        )}
        <Stretch from={84}>
          <AppText variant="strong">{line.operator ?? 'No operator'}</AppText>
          {!!task.operatorId && <LastHeard userId={task.operatorId} />}
        </Stretch>
        {reassign('operatorId', 'operator')}
      </HStack>
      <HStack wrap>
        <IconTile icon={unit ? equipmentIcon(unit.kind) : 'remove'} tone={trouble ?? 'neutral'} size={40} />
        <Stretch from={84}>
          {unit ? <UnitCode code={unit.code} tone={trouble} /> : <AppText variant="strong">No unit</AppText>}
          {unit && (
            <AppText variant="small" soft tone={trouble} numberOfLines={3}>
              {trouble ? dotted(label(unit.status), unit.statusReason) : describeUnit(unit)}
            </AppText>
          )}
        </Stretch>
        {reassign('equipmentId', 'unit')}
      </HStack>
    </VStack>
  );
}
