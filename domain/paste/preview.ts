import { LIMITS } from '../limits';
import { nameKey } from '../lookups';
import type { ChangeRequest } from '../payloads';
import type { Records } from '../RecordStore';
import { formatNumber } from '../words';
import { LISTS, type Entry, type PastedEntity } from './lists';
import { readTable } from './table';

export interface PreviewRow {
  line: number;
  status: 'new' | 'known' | 'bad';
  name: string;
  /** What a new row holds, or why any other adds nothing. */
  detail: string;
}

export interface PastePreview {
  /** Why nothing at all was read. */
  refusal: string | null;
  rows: PreviewRow[];
  entries: Entry[];
  newCrews: string[];
  unusedColumns: string[];
}

const MOST_CHARACTERS = 4_000_000;
const TOTAL_ROW = /^(grand |sub ?)?totals?\b[\s\d:.,]*$/i;

function refused(refusal: string): PastePreview {
  return { refusal, rows: [], entries: [], newCrews: [], unusedColumns: [] };
}

/** What pasting this text would add, row by row. What the mine already has is never added or changed. */
export function previewPaste(entity: PastedEntity, text: string, records: Records): PastePreview {
  if (text.length > MOST_CHARACTERS) {
    return refused(`Paste at most ${formatNumber(MOST_CHARACTERS)} characters at a time`);
  }
  const list = LISTS[entity];
  const full = `A mine can have at most ${formatNumber(list.limit)} ${list.plural}`;
  const table = readTable(list, text);
  const listed = table.rows.filter((row) => !TOTAL_ROW.test(row.text));
  if (listed.length > list.limit) return refused(`${full}; this list has ${formatNumber(listed.length)}`);

  const room = list.limit - records.all(entity).length;
  const crewRoom = LIMITS.crews - records.all('crew').length;
  const hasOtherColumns = listed.some((row) => row.text !== row.cell(list.key));
  const added = new Map<string, { line: number; entry: Entry }>();
  const newCrews = new Map<string, string>();

  const judge = (entry: Entry, line: number): Pick<PreviewRow, 'status' | 'detail'> => {
    const key = nameKey(entry.key);
    const existing = list.existing(records, key);
    if (existing) return { status: 'known', detail: existing };
    const twin = added.get(key);
    if (twin) {
      return nameKey(twin.entry.detail) === nameKey(entry.detail)
        ? { status: 'known', detail: `Same as line ${twin.line}` }
        : { status: 'bad', detail: `Line ${twin.line} has the same ${list.key} with other details` };
    }
    if (added.size >= room) return { status: 'bad', detail: full };
    const crewKey = nameKey(entry.crewName ?? '');
    if (entry.crewName && !newCrews.has(crewKey) && records.where('crew', 'name', crewKey).length === 0) {
      if (newCrews.size >= crewRoom) {
        return { status: 'bad', detail: `A mine can have at most ${formatNumber(LIMITS.crews)} crews` };
      }
      newCrews.set(crewKey, entry.crewName);
    }
    added.set(key, { line, entry });
    return { status: 'new', detail: entry.detail };
  };

  const rows = listed.map(({ line, text: whole, cell, fault }): PreviewRow => {
    const entry = fault ?? list.read(cell, hasOtherColumns);
    return typeof entry === 'string'
      ? { line, status: 'bad', name: whole.slice(0, 80), detail: entry }
      : { line, name: entry.key, ...judge(entry, line) };
  });
  return {
    refusal: null,
    rows,
    entries: Array.from(added.values(), ({ entry }) => entry),
    newCrews: Array.from(newCrews.values()),
    unusedColumns: table.unusedColumns,
  };
}

/** The changes that add a preview's new rows, each new crew ahead of its people. */
export function pasteChanges(
  { entries, newCrews }: PastePreview,
  records: Records,
  newId: () => string,
): (ChangeRequest & { recordId: string })[] {
  const crews = newCrews.map(
    (name) => ({ entity: 'crew', op: 'create', recordId: newId(), payload: { name } }) as const,
  );
  const crewIds = new Map([
    ...records.all('crew').map((crew) => [nameKey(crew.name), crew.id] as const),
    ...crews.map((crew) => [nameKey(crew.payload.name), crew.recordId] as const),
  ]);
  const additions = entries.map(({ request, crewName = '' }) => {
    if (request.entity !== 'user') return { ...request, recordId: newId() };
    const crewId = crewIds.get(nameKey(crewName)) ?? null;
    return { ...request, recordId: newId(), payload: { ...request.payload, crewId } };
  });
  return [...crews, ...additions];
}
