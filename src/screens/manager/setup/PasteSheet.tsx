import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PastedEntity } from '../../../../domain/paste/lists';
import { pasteChanges, previewPaste, type PreviewRow } from '../../../../domain/paste/preview';
import { RecordStore } from '../../../../domain/RecordStore';
import { counted } from '../../../../domain/words';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/feedback/Callout';
import { useToast } from '../../../components/feedback/Toast';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/sheets/Sheet';
import { useRecords } from '../../../hooks/useRecords';
import { useSend } from '../../../hooks/useSend';
import { PasteRows } from './PasteRows';

interface PasteSheetProps {
  entity: PastedEntity;
  onClose: () => void;
}

const WORDING = {
  place: {
    one: 'place',
    many: 'places',
    columns: 'Name, level and type',
    example: 'L4 Heading 12, 4, Heading\nL5 Stope 3, 5, Stope',
  },
  equipment: {
    one: 'unit',
    many: 'units',
    columns: 'Code, kind and capacity in tonnes',
    example: 'LH-07, Loader, 14\nDJ-02, Jumbo',
  },
  user: {
    one: 'person',
    many: 'people',
    columns: 'Name, email, role and crew',
    example: 'Ama Mensah, ama@mine.example, Operator, Crew A',
  },
};

export function PasteSheet({ entity, onClose }: PasteSheetProps): ReactElement {
  const { one, many, columns, example } = WORDING[entity];
  const [add, added] = entity === 'user' ? ['Invite', 'invited'] : ['Add', 'added'];
  const { sendAll, newId } = useSend();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<{ news?: string; refusal?: string }>({});

  // Only what a paste can clash with, so that a long list is not read again for each report from underground.
  const changes = useRecords((records) => ({ [entity]: records.all(entity), crew: records.all('crew') }));
  const text = useDeferredValue(typed);
  const preview = useMemo(
    () => previewPaste(entity, text, new RecordStore().absorb({ changes })),
    [entity, text, changes],
  );
  const count = preview.entries.length;
  const has = (status: PreviewRow['status']): boolean => preview.rows.some((row) => row.status === status);

  async function addNewRows(): Promise<void> {
    setBusy(true);
    const result = await sendAll((records) => pasteChanges(preview, records, newId));
    setBusy(false);
    if (!result.ok) {
      const tooMany = 'This device has no room to queue so many rows. Paste the list in parts.';
      return setOutcome({ refusal: result.code === 'not_stored' && count > 1 ? tooMany : result.reason });
    }
    const news = `${counted(count, one, many)} ${added}`;
    // With bad rows the text stays, so that they can be put right and added too.
    if (has('bad')) return setOutcome({ news });
    toast(news);
    onClose();
  }

  const footer = (
    <>
      {!!outcome.refusal && <Callout tone="brick" title="Nothing was added" message={outcome.refusal} />}
      {!!outcome.news && <Callout tone="moss" title={outcome.news} />}
      {count === 0 && has('known') ? (
        <Button kind="outline" label="Done" onPress={onClose} />
      ) : (
        <Button
          label={`${add} ${count > 0 ? counted(count, one, many) : many}`}
          disabled={count === 0}
          busy={busy || text !== typed}
          onPress={addNewRows}
        />
      )}
    </>
  );

  return (
    <Sheet wide title={`Paste ${many}`} dirty={count > 0 || has('bad')} onClose={onClose} footer={footer}>
      <TextField
        label="Rows from a spreadsheet"
        hint={`${columns}. With a header row, they can be in any order`}
        error={preview.refusal ?? undefined}
        placeholder={example}
        value={typed}
        onChangeText={setTyped}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        style={styles.text}
      />
      {text.trim() !== '' && !preview.refusal && <PasteRows preview={preview} />}
    </Sheet>
  );
}

// On a phone the field would otherwise grow with the list and push the preview out of reach.
const styles = StyleSheet.create({ text: { height: 132 } });
