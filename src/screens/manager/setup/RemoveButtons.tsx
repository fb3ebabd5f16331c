import { useState, type ReactElement } from 'react';
import { recordName } from '../../../../domain/descriptions';
import type { RecordTypes } from '../../../../domain/records';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { useToast } from '../../../components/feedback/Toast';
import { Divider } from '../../../components/layout/Divider';
import { HStack } from '../../../components/layout/HStack';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { useSend } from '../../../hooks/useSend';
import { removalsOf, type Removal } from './removals';
import type { ListedEntity } from './steps';

interface RemoveButtonsProps {
  record: RecordTypes[ListedEntity];
  onDone: () => void;
}

export function RemoveButtons({ record, onDone }: RemoveButtonsProps): ReactElement {
  const { send, check } = useSend();
  const toast = useToast();
  const [asked, setAsked] = useState<Removal & { title: string; refusal?: string }>();
  const name = recordName(record);
  const { deletion, setAside } = removalsOf(record);

  function ask(removal: Removal): void {
    const [verdict] = check([removal.change]);
    if (setAside && verdict?.status === 'rejected' && verdict.code === 'has_tasks' && !setAside.undoes) {
      setAsked({
        ...setAside,
        title: `${name} cannot be deleted`,
        effect: `${verdict.reason}. ${setAside.effect}`,
      });
    } else {
      setAsked({ ...removal, title: `${removal.verb} ${name}?` });
    }
  }

  async function carryOut(removal: NonNullable<typeof asked>): Promise<void> {
    const result = await send(removal.change);
    if (!result.ok) return setAsked({ ...removal, refusal: result.reason });
    toast(`${name} ${removal.verb.toLowerCase()}d`);
    onDone();
  }

  return (
    <>
      <Divider />
      <HStack wrap>
        {[setAside, deletion].map(
          (removal) =>
            removal && (
              <Button
                key={removal.verb}
                grow
                kind="outline"
                tone={removal.tone}
                icon={removal.icon}
                label={removal.verb}
                onPress={() => ask(removal)}
              />
            ),
        )}
      </HStack>
      {asked && (
        <ConfirmDialog
          title={asked.title}
          message={asked.effect}
          tone={asked.tone}
          confirmLabel={asked.verb}
          onConfirm={() => carryOut(asked)}
          onCancel={() => setAsked(undefined)}
        >
          {!!asked.refusal && <Callout tone="brick" message={asked.refusal} />}
        </ConfirmDialog>
      )}
    </>
  );
}
