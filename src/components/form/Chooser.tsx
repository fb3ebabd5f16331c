import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { matchesSearch } from '../../../domain/matchesSearch';
import { formatNumber } from '../../../domain/words';
import { radius, space, themedStyles, type Tone } from '../../theme/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { VStack } from '../layout/VStack';
import { UnitCode } from '../mine/UnitCode';
import { Tappable } from '../Tappable';
import { SearchField } from './SearchField';

export interface Choice {
  id: string;
  title: string;
  /** Why it ranks where it does. */
  reason?: string;
  tone?: Tone;
  icon?: IconName;
  /** The title is a unit's code. */
  code?: boolean;
}

interface ChooserProps {
  label: string;
  choices: readonly Choice[];
  value: string | null;
  onChoose: (id: string) => unknown;
  emptyText?: string;
}

const SEARCH_ABOVE = 8;
const PAGE = 40;
const ROW_HEIGHT = 56;
const ROW_PITCH = ROW_HEIGHT + space[8];

export function Chooser({
  label,
  choices,
  value,
  onChoose,
  emptyText = 'There is nothing to choose from yet.',
}: ChooserProps): ReactElement {
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState(PAGE);
  const { height } = useWindowDimensions();
  if (choices.length === 0) return <AppText soft>{emptyText}</AppText>;

  const found = choices.filter((choice) => matchesSearch(query, choice.title, choice.reason));
  const searchable = choices.length > SEARCH_ABOVE || query !== '';
  // A list that shrank with each letter would slide its search field down the screen.
  const minHeight = searchable ? Math.min(height, choices.length * ROW_PITCH) : 0;
  return (
    <VStack style={{ minHeight }}>
      {searchable && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      <VStack role="radiogroup" aria-label={label} gap={8}>
        {found.slice(0, shown).map((choice) => (
          <ChoiceRow
            key={choice.id}
            choice={choice}
            chosen={choice.id === value}
            onPress={() => onChoose(choice.id)}
          />
        ))}
      </VStack>
      {found.length === 0 && <AppText soft>Nothing matches “{query.trim()}”. Try fewer letters.</AppText>}
      {found.length > shown && (
        <Button
          kind="plain"
          label={`Show more (${formatNumber(found.length - shown)} left)`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </VStack>
  );
}

function ChoiceRow({
  choice,
  chosen,
  onPress,
}: {
  choice: Choice;
  chosen: boolean;
  onPress: () => unknown;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable role="radio" checked={chosen} onPress={onPress} style={[styles.row, chosen && styles.chosen]}>
      {choice.icon && <IconTile icon={choice.icon} tone={choice.tone ?? 'neutral'} size={40} />}
      <VStack gap={0} grow>
        {choice.code ? <UnitCode code={choice.title} /> : <AppText variant="strong">{choice.title}</AppText>}
        {!!choice.reason && (
          <AppText variant="small" tone={choice.tone} soft>
            {choice.reason}
          </AppText>
        )}
      </VStack>
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        tone={chosen ? 'brand' : undefined}
        soft
      />
    </Tappable>
  );
}

const useStyles = themedStyles(({ color, tone }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[12],
    minHeight: ROW_HEIGHT,
    paddingHorizontal: space[12],
    paddingVertical: space[8],
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.surface,
  },
  chosen: { borderColor: tone.brand.solid, backgroundColor: tone.brand.tint },
}));
