import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { compareNames } from '../../../../domain/board/names';
import { matchesSearch } from '../../../../domain/matchesSearch';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Gutter } from '../../../components/Gutter';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { usePullToRefresh } from '../../../components/usePullToRefresh';
import { useRecords } from '../../../hooks/useRecords';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { space } from '../../../theme/theme';
import { LISTINGS, type Listed } from './listings';
import { PasteSheet } from './PasteSheet';
import { RecordRow } from './RecordRow';
import { RecordSheet } from './RecordSheet';
import { RefusedChange } from './RefusedChange';
import type { ListedEntity } from './steps';

const SEARCH_ABOVE = 8;

function inListOrder(listed: readonly Listed[]): Listed[] {
  const setAside = ({ standing }: Listed): number => Number(standing !== null && standing !== 'Invited');
  return [...listed].sort((a, b) => setAside(a) - setAside(b) || compareNames(a.title, b.title));
}

export function RecordList({ entity }: { entity: ListedEntity }): ReactElement {
  const { plural, addLabel, empty, select } = LISTINGS[entity];
  const pull = usePullToRefresh(useSyncNow());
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
  const isBare = all.length === (entity === 'user' ? 1 : 0);
  const header = (
    <Gutter style={styles.header}>
      <RefusedChange entity={entity} />
      {isBare && <EmptyState {...empty} />}
      <Row wrap>
        <Button grow icon="add" label={addLabel} onPress={() => setEditing({})} />
        {entity !== 'crew' && (
          <Button grow kind="outline" icon="clipboard" label="Paste list" onPress={() => setPasting(true)} />
        )}
      </Row>
      {(all.length > SEARCH_ABOVE || typed !== '') && (
        <SearchField label={`Search ${plural}`} value={typed} onChangeText={setTyped} />
      )}
      {found.length === 0 && all.length > 0 && (
        <AppText soft>Nothing matches “{query.trim()}”. Try fewer letters.</AppText>
      )}
    </Gutter>
  );

  return (
    <>
      <FlashList
        {...pull}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Gutter style={styles.row}>
            <RecordRow item={item} onOpen={setEditing} />
          </Gutter>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      {editing && <RecordSheet entity={entity} id={editing.id} onClose={() => setEditing(null)} />}
      {pasting && entity !== 'crew' && <PasteSheet entity={entity} onClose={() => setPasting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space[12], paddingVertical: space[16] },
  row: { paddingBottom: space[8] },
  list: { paddingBottom: space[24] },
});
