import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test('the Dashboard draws its figures, takes dates from the calendar and shares a CSV file', async () => {
  const app = await renderApp({ as: 'manager' });
  await press('Dashboard', 'tab');
  await screen.findByText('Delay Pareto');
  expect(screen.getAllByLabelText(/^Line chart of/)).toHaveLength(5);

  await press('Choose dates');
  await waitFor(() => expect(screen.queryByText('Loading the calendar')).toBeNull());
  expect(screen.queryByText('The calendar did not download')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('First date'), '2027-01-07');
  await press('Show these dates');
  await screen.findByText('7 Jan 2027');

  await press('Export');
  await press('Export tasks');
  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(app.sharedFiles[0]!.text).toContain('\r\n2027-01-07,Day shift 06:00–18:00,');
});

test('Fleet sets a unit’s status with a reason', async () => {
  const app = await renderApp({ as: 'supervisor' });
  const unitId = crypto.randomUUID();
  await app.send('manager', 'equipment', 'create', unitId, { code: 'AA-01', kind: 'loader' });
  await press('Fleet', 'tab');
  await press(/^AA-01/);
  await press('Maintenance', 'radio');
  fireEvent.changeText(screen.getByLabelText('Details'), 'Bucket teeth');
  await press('Save');
  await waitFor(() =>
    expect(app.records.get('equipment', unitId)).toMatchObject({
      status: 'maintenance',
      statusReason: 'Bucket teeth',
    }),
  );
});

test('Crew lists clock-ins under its warning, and the coming shifts in the roster', async () => {
  await renderApp({ as: 'supervisor' });
  await press('More', 'tab');
  await press(/^Crew/);
  await screen.findByText(/must not be used for blast clearance/);
  expect((await screen.findAllByText(/^In \d\d:\d\d/)).length).toBeGreaterThan(0);
  await press('Roster', 'radio');
  await screen.findByText('Thu 7 Jan · Night shift');
});
