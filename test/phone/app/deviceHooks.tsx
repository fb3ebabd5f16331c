import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { FakeServer } from '../../../dev/fake/FakeServer';
import { FAKE_CODE } from '../../../dev/fake/FakeSignIn';
import { localPushChannel } from '../../../dev/fake/localPushChannel';
import { DeviceProvider } from '../../../src/hooks/DeviceProvider';
import { useDashboard, useExportRange, useOlderShift, useOlderShifts } from '../../../src/hooks/useHistory';
import { useRecords } from '../../../src/hooks/useRecords';
import { useSend } from '../../../src/hooks/useSend';
import { Device } from '../../../src/services/Device';
import { systemClock } from '../../../src/services/device/systemClock';
import { TestStorage } from '../../support/deviceStorage';

const OLD_DAY = { from: '2027-01-05', to: '2027-01-05' };
const never = () => () => undefined;

async function managersDevice(days = 1) {
  const clock = { ...systemClock, now: () => Date.parse('2027-01-07T11:00:00Z') };
  const server = new FakeServer(clock);
  const { logins } = await server.seed({ places: 10, days, timeZone: 'UTC' });
  const { email } = logins.find(({ role }) => role === 'manager')!;
  const disk = new TestStorage();
  const storage = disk.open({ writesLeft: Infinity });
  const services = {
    ...{ storage, secrets: storage, tabs: storage, clock, newId: randomUUID },
    transport: server.transport,
    lifecycle: { onNetworkChange: never, onForeground: never },
    push: localPushChannel(server),
    crashReporter: { identify: () => undefined, report: console.error },
  };
  const device = new Device(services);
  await device.start();
  await device.auth.verify({ email, code: FAKE_CODE });
  await device.session.get().workspace!.sync.syncNow();
  device.stop();

  async function mount<T>(useHook: () => T) {
    const wrapper = ({ children }) => <DeviceProvider services={services}>{children}</DeviceProvider>;
    const mounted = renderHook(useHook, { wrapper });
    await waitFor(() => expect(mounted.result.current).not.toBeNull());
    return mounted;
  }
  return { server, disk, mount, records: server.member(email).organization.records };
}

test('a selection redraws only when it changes, and its other rows keep their identity', async () => {
  const { mount } = await managersDevice();
  let renders = 0;
  const { result } = await mount(function usePlaces() {
    renders++;
    const rows = useRecords((records) => records.all('place').map(({ id, name }) => ({ id, name })));
    return { rows, sender: useSend() };
  });
  const { rows, sender } = result.current;

  await act(() => sender.send({ entity: 'crew', op: 'create', payload: { name: 'Z' } }));
  expect(renders).toBe(1);

  const recordId = rows[0].id;
  await act(() => sender.send({ entity: 'place', op: 'update', recordId, payload: { name: 'Sump' } }));
  expect(result.current.rows.filter((row) => !rows.includes(row))).toEqual([{ id: recordId, name: 'Sump' }]);
});

test('the Dashboard’s last figures outlast failed reads and restarts', async () => {
  const { server, disk, mount } = await managersDevice();
  const stored = () => disk.values.get(disk.keys('/queries')[0]);
  const useFigures = () => useDashboard(null);
  const online = await mount(useFigures);
  await waitFor(() => expect(stored()).toContain('tonnes'));
  server.offline.set(true);
  await act(() => online.result.current.refetch());
  await waitFor(() => expect(stored()).toContain('"status":"error"'));
  const { data } = online.result.current;
  expect(data).toHaveProperty('totals.tonnes');
  online.unmount();

  const { result } = await mount(useFigures);
  await waitFor(() => expect(result.current).toMatchObject({ data, noSignal: true, loading: false }));
});

test('an older shift is listed, read, corrected and exported', async () => {
  const { mount, records } = await managersDevice(3);
  const { result } = await mount(function useOldDay() {
    const { data } = useOlderShift(useOlderShifts(OLD_DAY).data?.[0].id ?? null);
    const tasks = useRecords((all) => all.all('task'), data);
    return { data, tasks, sender: useSend(), readRange: useExportRange() };
  });
  await waitFor(() => expect(result.current.data).toBeDefined());
  const { id } = result.current.tasks.find(
    ({ shiftId, status }) => status === 'done' && records.get('shift', shiftId)!.date === OLD_DAY.to,
  )!;

  const payload = { action: 'correct', qty: 777, note: 'Survey' } as const;
  await act(() => result.current.sender.send({ entity: 'task', op: 'update', recordId: id, payload }));
  expect(result.current.data!.get('task', id)!.actualQty).toBe(777);
  await waitFor(() => expect(records.get('task', id)!.actualQty).toBe(777));

  const exported = [];
  await act(() => result.current.readRange(OLD_DAY, (page) => exported.push(...page.all('task'))));
  expect(exported).toContainEqual(expect.objectContaining({ id, actualQty: 777 }));
});
