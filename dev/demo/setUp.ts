import { derivedId } from '../../domain/ids';
import type { Mine, User } from '../../domain/records';
import type { Instant } from '../../domain/time';
import { inTurn } from './dice';
import type { DemoOptions } from './options';
import { CREW_NAMES, demoPerson, demoPlaces, demoUnits, MINE_NAME } from './roster';
import type { Tap } from './site';

/** What the manager enters in Mine Setup. */
export function setUpTaps(manager: User, mine: Mine, options: DemoOptions, at: Instant): Tap[] {
  const idOf = (name: string): string => derivedId(mine.id, name);
  const create = { by: manager, at, op: 'create' } as const;
  const update = { by: manager, at, op: 'update' } as const;
  const { displayName } = demoPerson(options, 0);
  const invited = Array.from({ length: options.people - 1 }, (_, i) => ({
    ...demoPerson(options, i + 1),
    crewId: idOf(inTurn(CREW_NAMES, i)),
  }));
  return [
    { ...update, entity: 'mine', recordId: mine.id, payload: { name: MINE_NAME } },
    { ...update, entity: 'user', recordId: manager.id, payload: { displayName } },
    ...CREW_NAMES.map((name): Tap => ({
      ...create,
      entity: 'crew',
      recordId: idOf(name),
      payload: { name },
    })),
    ...demoPlaces(options.places).map((payload): Tap => ({
      ...create,
      entity: 'place',
      recordId: idOf(payload.name),
      payload,
    })),
    ...demoUnits(options.units).map((payload): Tap => ({
      ...create,
      entity: 'equipment',
      recordId: idOf(payload.code),
      payload,
    })),
    ...invited.map((payload): Tap => ({ ...create, entity: 'user', recordId: idOf(payload.email), payload })),
  ];
}
