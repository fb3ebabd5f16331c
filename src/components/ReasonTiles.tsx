import type { ReactElement } from 'react';
import { DELAY_CATEGORIES, type DelayCategory } from '../../domain/vocabulary';
import { label } from '../../domain/words';
import { delayIcon } from './icons';
import { Tile } from './Tile';
import { TileGrid } from './TileGrid';

interface ReasonTilesProps {
  /** Given, the tiles are a choice in a form; left out, each acts at once. */
  value?: DelayCategory | null;
  onChoose: (category: DelayCategory) => unknown;
}

export function ReasonTiles({ value, onChoose }: ReasonTilesProps): ReactElement {
  return (
    <TileGrid label="Reason">
      {DELAY_CATEGORIES.map((category) => (
        <Tile
          key={category}
          icon={delayIcon(category)}
          label={label(category)}
          selected={value === undefined ? undefined : value === category}
          onPress={() => onChoose(category)}
        />
      ))}
    </TileGrid>
  );
}
