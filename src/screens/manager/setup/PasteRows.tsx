import type { ReactElement } from 'react';
import type { PastePreview, PreviewRow } from '../../../../domain/paste/preview';
import { counted, formatNumber } from '../../../../domain/words';
import { Badge } from '../../../components/Badge';
import { Callout } from '../../../components/feedback/Callout';
import { Icon, type IconName } from '../../../components/Icon';
import { HStack } from '../../../components/layout/HStack';
import { ListRow } from '../../../components/layout/ListRow';
import { PagedRows } from '../../../components/layout/PagedRows';
import type { Tone } from '../../../theme/theme';

interface Group {
  status: PreviewRow['status'];
  title: string;
  tone: Tone;
  icon: IconName;
}

const GROUPS: readonly Group[] = [
  { status: 'bad', title: 'To fix', tone: 'brick', icon: 'alert-circle' },
  { status: 'new', title: 'New', tone: 'moss', icon: 'add-circle' },
  { status: 'known', title: 'Already there', tone: 'neutral', icon: 'checkmark-circle' },
];

function someOf(names: readonly string[]): string {
  return names.slice(0, 8).join(', ') + (names.length > 8 ? '…' : '');
}

/** What each pasted row will do, those that need putting right first. */
export function PasteRows({ preview }: { preview: PastePreview }): ReactElement {
  const { rows, newCrews, unusedColumns } = preview;
  if (rows.length === 0) return <Callout message="There are no rows yet. Copy them along with the header." />;

  const groups = GROUPS.map((group) => ({
    ...group,
    rows: rows.filter((row) => row.status === group.status),
  })).filter((group) => group.rows.length > 0);
  return (
    <>
      <HStack wrap role="status" aria-live="polite">
        {groups.map(({ status, title, tone, icon, rows: { length } }) => (
          <Badge
            key={status}
            tone={tone}
            icon={icon}
            label={`${formatNumber(length)} ${title.toLowerCase()}`}
          />
        ))}
      </HStack>
      {unusedColumns.length > 0 && (
        <Callout tone="ochre" message={`Columns left out:  ${someOf(unusedColumns)}`} />
      )}
      {newCrews.length > 0 && (
        <Callout
          icon="people"
          message={`Also adds ${counted(newCrews.length, 'crew')}: ${someOf(newCrews)}`}
        />
      )}
      {groups.map((group) => (
        <PagedRows key={group.status} title={group.title} items={group.rows}>
          {({ line, status, name, detail }) => (
            <ListRow
              key={line}
              leading={<Icon name={group.icon} tone={group.tone} size={24} />}
              title={status === 'bad' ? `Line ${line}: ${name}` : name}
              description={detail}
            />
          )}
        </PagedRows>
      ))}
    </>
  );
}
