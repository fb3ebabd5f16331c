import { expect, test } from './support/test';

const MARKUP = '"><img id=planted src=x>&amp;';

test('markup in names and notes shows as it was typed, on every screen that has them', async ({
  mine,
  open,
}) => {
  const { manager, a, placeId, loaderId } = mine;
  await manager.push([
    manager.item('mine', 'update', manager.records.all('mine')[0]!.id, { name: `Mine${MARKUP}` }),
    manager.item('place', 'update', placeId, { name: `Place${MARKUP}`, level: MARKUP }),
    manager.item('equipment', 'update', loaderId, { code: `Unit${MARKUP}` }),
    manager.item('user', 'update', a.user.id, { displayName: `Name${MARKUP}` }),
  ]);
  const taskId = await mine.addTask();
  await mine.publish();
  await a.create('attendance');
  await a.act(taskId, { action: 'start' });
  await a.act(taskId, { action: 'pause', category: 'breakdown', unitDown: true, note: `Note${MARKUP}` });
  const [desk, tablet] = [await open(manager, { size: 'desk' }), await open(a)];

  for (const [page, path, shown] of [
    [tablet, '/tasks', 'Place'],
    [desk, '/board', 'Name'],
    [desk, `/places/${placeId}`, 'Note'],
    [desk, `/plan?shiftId=${mine.shiftId}`, 'Place'],
    [desk, '/fleet', 'Unit'],
    [desk, '/crew', 'Name'],
    [desk, '/setup', 'Place'],
  ] as const) {
    await page.goto(path);
    await expect(
      page
        .getByText(shown + MARKUP)
        .filter({ visible: true })
        .first(),
      path,
    ).toBeVisible();
    await expect(page.locator('#planted'), path).toHaveCount(0);
  }
});
