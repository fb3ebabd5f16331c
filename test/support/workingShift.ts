import { mineTime } from '../../domain/mineTime';
import { TestMine } from './TestMine';

/** A published shift in which Ama is to muck 100 t at L4 Heading 12 with LH-07, and Ben is free. */
export function workingShift(options?: ConstructorParameters<typeof TestMine>[0]) {
  const mine = new TestMine(options);
  const ama = mine.person('Ama');
  const ben = mine.person('Ben');
  const place = mine.place('L4 Heading 12');
  const loader = mine.unit('LH-07');
  const task = mine.task({ placeId: place, operatorId: ama, equipmentId: loader });
  mine.publish();
  const time = (at: string | null) => (at ? mineTime(mine.mine, at) : '');
  return {
    mine,
    ama,
    ben,
    place,
    loader,
    task,
    delays: () =>
      mine.records
        .all('delay')
        .map((delay) => `${delay.category} ${time(delay.startAt)}–${time(delay.endAt)}`),
    toldTo: (userId: string) => mine.records.where('notice', 'userId', userId).map(({ kind }) => kind),
    /** Each operator's quantity and minutes, by name. */
    credits: (taskId = task) =>
      Object.fromEntries(
        mine
          .get('task', taskId)
          .credits.map(({ operatorId, qty, minutes }) => [
            mine.get('user', operatorId).displayName,
            [qty, minutes],
          ]),
      ),
  };
}
