import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { matchesSearch } from '../../../../domain/matchesSearch';
import { compareNames } from '../../../../domain/words';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { SearchField } from '../../../components/form/SearchField';
import { CardList } from '../../../components/layout/CardList';
import { HStack } from '../../../components/layout/HStack';
import { Stretch } from '../../../components/Stretch';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useWide } from '../../../theme/theme';
import { LISTINGS, type Listed } from './listings';
import { PasteSheet } from './PasteSheet';
import { RecordRow } from './RecordRow';
import { RecordSheet } from './RecordSheet';
import { RefusedChange } from './RefusedChange';
import type { ListedEntity } from './steps';

const SEARCH_ABOVE = 8;
const CARD_WIDTH = 360;

function inListOrder(listed: readonly Listed[]): Listed[] {
  const setAside = ({ standing }: Listed): number => Number(standing !== null && standing !== 'Invited');
  return [...listed].sort((a, b) => setAside(a) - setAside(b) || compareNames(a.title, b.title));
}

export function RecordList({ entity }: { entity: ListedEntity }): ReactElement {
  const { plural, addLabel, empty, select } = LISTINGS[entity];
  const syncNow = useSyncNow();
  const wide = useWide();
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const [pasting, setPasting] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);

  const listed = useRecords(select);
  const all = useMemo(() => inListOrder(listed), [listed]);
  const found = useMemo(
    () => all.filter((item) => matchesSearch(query, item.title, item.description, item.email, item.standing)),
    [all, query],
  );

  // The people always include the Manager who is looking.
  const isBare = all.length === (entity === 'user' ? 1 : 0) && typed === '';
  const buttons = (
    <>
      <Button grow={!wide} icon="add" label={addLabel} onPress={() => setEditing({})} />
      {entity !== 'crew' && (
        <Button
          grow={!wide}
          kind="outline"
          icon="clipboard"
          label="Paste list"
          onPress={() => setPasting(true)}
        />
      )}
    </>
  );

  return (
    <>
      <CardList
        items={found}
        narrowest={CARD_WIDTH}
        onRefresh={syncNow}
        renderItem={(item) => <RecordRow item={item} onOpen={setEditing} />}
      >
        <RefusedChange entity={entity} />
        {isBare ? (
          <EmptyState {...empty}>{buttons}</EmptyState>
        ) : (
          <HStack wrap>
            {buttons}
            {(all.length > SEARCH_ABOVE || typed !== '') && (
              <Stretch from={280} share={8}>
                <SearchField label={`Search ${plural}`} value={typed} onChangeText={setTyped} />
              </Stretch>
            )}
          </HStack>
        )}
        {found.length === 0 && all.length > 0 && (
          <AppText soft>Nothing matches “{query.trim()}”. Try fewer letters.</AppText>
        )}
      </CardList>
      {editing && <RecordSheet entity={entity} id={editing.id} onClose={() => setEditing(null)} />}
      {pasting && entity !== 'crew' && <PasteSheet entity={entity} onClose={() => setPasting(false)} />}
    </>
  );
}
