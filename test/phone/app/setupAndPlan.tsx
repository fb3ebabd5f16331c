import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test('a new Manager goes from an empty mine to a published plan', async () => {
  const { records } = await renderApp({ as: 'efua@new-mine.example' });
  await screen.findByText('Add your first working place');
  await press('Paste list');
  await type('Rows from a spreadsheet', 'L4 Heading 12\t4\tHeading\nL5 Stope 3\t5\tStope');
  await press('Add 2 places');

  await press('Mine', 'tab');
  await press(/^Time zone/);
  await press(/^Time zone:/);
  await type('Search', 'ghana');
  await press(/Africa\/Accra/, 'radio');
  await press('Save');
  await waitFor(() => expect(records.all('mine')).toMatchObject([{ timeZone: 'Africa/Accra' }]));

  await press(/^People/, 'tab');
  await press('Plan a shift');
  await press('Add task');
  await press(/^Place:/);
  await press(/L4 Heading 12/, 'radio');
  await type('Target', '60');
  await press('Save');
  await screen.findByText('Drill · 60 holes · Priority 3');
  await press('Publish');
  await press('Publish anyway');
  await screen.findByText('Published · running');
  expect(records.all('task')).toMatchObject([{ activity: 'drill', targetQty: 60, unit: 'holes' }]);
});
