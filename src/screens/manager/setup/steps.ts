import type { IconName } from '../../../components/Icon';

export type ListedEntity = 'place' | 'equipment' | 'crew' | 'user';
export type StepId = ListedEntity | 'mine';

/** In the order in which a new Manager is led through them. Invitations carry the mine's name, so it comes first. */
export const STEPS: readonly { id: StepId; title: string; icon: IconName }[] = [
  { id: 'place', title: 'Places', icon: 'location' },
  { id: 'equipment', title: 'Units', icon: 'bus' },
  { id: 'mine', title: 'Mine', icon: 'time' },
  { id: 'crew', title: 'Crews', icon: 'people' },
  { id: 'user', title: 'People', icon: 'person' },
];
