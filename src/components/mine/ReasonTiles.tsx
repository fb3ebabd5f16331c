import type { ReactElement } from 'react';
import { DELAY_CATEGORIES, type DelayCategory } from '../../../domain/vocabulary';
import { label } from '../../../domain/words';
import { Tile } from '../form/Tile';
import { delayIcon } from '../icons';
import { HStack } from '../layout/HStack';

interface ReasonTilesProps {
  /** Given, the tiles are a choice in a form; left out, each acts at once. */
  value?: DelayCategory | null;
  onChoose: (category: DelayCategory) => unknown;
}

export function ReasonTiles({ value, onChoose }: ReasonTilesProps): ReactElement {
  return (
    <HStack role="group" aria-label="Reason" wrap align="stretch">
      {DELAY_CATEGORIES.map((category) => (
        <Tile
          key={category}
          icon={delayIcon(category)}
          label={label(category)}
          selected={value === undefined ? undefined : value === category}
          onPress={() => onChoose(category)}
        />
      ))}
    </HStack>
  );
}
