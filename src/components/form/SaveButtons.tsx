import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { NotSaved } from '../feedback/NotSaved';
import { Icon } from '../Icon';
import { HStack } from '../layout/HStack';

interface SaveButtonsProps {
  /** Also offers to save and go on to another. */
  adding?: boolean;
  /** Says what the last "Save and add another" saved. */
  saved?: string;
  refusal?: string;
  onSave: (next: { another: boolean }) => unknown;
}

/** The footer of a form in a sheet. */
export function SaveButtons({ adding, saved, refusal, onSave }: SaveButtonsProps): ReactElement {
  return (
    <>
      <NotSaved reason={refusal} />
      {!!saved && (
        <HStack role="status" aria-live="polite" gap={4}>
          <Icon name="checkmark-circle" tone="moss" />
          <AppText variant="smallStrong" tone="moss" numberOfLines={1}>
            {saved}
          </AppText>
        </HStack>
      )}
      <HStack wrap>
        {adding && (
          <Button
            grow
            kind="outline"
            label="Save and add another"
            onPress={() => onSave({ another: true })}
          />
        )}
        <Button grow label="Save" onPress={() => onSave({ another: false })} />
      </HStack>
    </>
  );
}
