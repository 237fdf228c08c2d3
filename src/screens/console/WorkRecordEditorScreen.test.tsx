import { screen } from '@testing-library/react-native';

import {
  createPage,
  sampleBooking,
  sampleStaff,
  sampleWorkRecord,
} from '../../../dev/stub/samples';
import { saveEditor } from '../../../test/consoleSteps';
import {
  adapters,
  advanceTime,
  api,
  fillField,
  launchApp,
  openRoute,
  pressButton,
  pressRadio,
  setOnline,
} from '../../../test/testApp';

const openEditor = (params) =>
  launchApp({ route: 'WorkRecordEditor', params, account: sampleStaff });
const openSampleRecord = () => openEditor({ workRecordId: sampleWorkRecord.id });

const saveChanges = () => saveEditor('PUT /workrecords/{id}');

test('the total follows the costs as they are typed', async () => {
  await openEditor();

  await fillField('Parts cost', '１２，０００円');
  await fillField('Labor cost', '¥8,500');

  expect(screen.getByText('¥20,500')).toBeVisible();
});

test.each([
  ['10,000,001', 'Enter 10,000,000 or less.'],
  ['-1', 'Enter 0 or more.'],
  ['1.5万', 'Enter whole yen in digits, such as 12000.'],
  ['　', 'This is required.'],
])('the cost "%s" is refused with "%s"', async (text, expectedMessage) => {
  await openSampleRecord();
  await fillField('Labor cost', text);

  await pressButton('Save changes');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('costs of 0 and 10,000,000 are saved', async () => {
  await openSampleRecord();
  await fillField('Parts cost', '0');
  await fillField('Labor cost', '10,000,000');

  expect(await saveChanges()).toMatchObject({ partsCost: 0, laborCost: 10_000_000 });
});

test('an empty form marks each required field', async () => {
  await openEditor();

  await pressButton('Publish record');

  expect(await screen.findAllByText('This is required.')).toHaveLength(5);
});

test("a completed booking prefills the job, without the customer's details", async () => {
  api.setResponse('GET /bookings/{id}', {
    ...sampleBooking,
    status: 'completed',
    confirmedSlot: '2027-01-06T23:30:00Z',
  });
  await openEditor({ bookingId: sampleBooking.id });
  await fillField('Parts cost', '0');
  await fillField('Labor cost', '22000');

  await pressButton('Publish record');

  await screen.findByText('Work record published');
  expect(api.getRequests('POST /workrecords')[0].body).toEqual({
    layout: 'full',
    title: 'Inspection: Toyota Prius',
    make: 'Toyota',
    model: 'Prius',
    category: 'inspection',
    performedOn: '2027-01-07',
    partsCost: 0,
    laborCost: 22000,
    description: '',
    photoUrls: [],
  });
});

test('switching to the simple layout warns that the description is removed', async () => {
  await openSampleRecord();

  await pressRadio('Simple');

  expect(screen.getByText(/Saving removes them/)).toBeVisible();
});

test('a simple record is saved without its description', async () => {
  await openSampleRecord();
  await pressRadio('Simple');

  expect(await saveChanges()).not.toHaveProperty('description');
});

test('Home shows a saved change', async () => {
  await openSampleRecord();
  await fillField('Title', 'Bumper repainted');
  api.setResponse(
    'GET /workrecords',
    createPage([{ ...sampleWorkRecord, title: 'Bumper repainted' }]),
  );

  await saveChanges();
  await openRoute('Home');

  expect(await screen.findByText('Bumper repainted')).toBeVisible();
});

test('Home shows a save that the server applied although its response failed', async () => {
  api.setFault({ kind: 'fail' }, 'PUT /workrecords/{id}');
  await openSampleRecord();
  await fillField('Title', 'Bumper repainted');
  api.setResponse(
    'GET /workrecords',
    createPage([{ ...sampleWorkRecord, title: 'Bumper repainted' }]),
  );

  await pressButton('Save changes');
  await screen.findByText(/Couldn't send/);
  await pressButton('Back');

  expect(await screen.findByText('Bumper repainted')).toBeVisible();
});

test('a failed save keeps the input', async () => {
  api.setFault({ kind: 'fail' }, 'PUT /workrecords/{id}');
  await openSampleRecord();
  await fillField('Title', 'Bumper repainted');

  await pressButton('Save changes');

  await screen.findByText(/Couldn't send/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bumper repainted');
});

test('an edit clears the message of a failed save', async () => {
  api.setFault({ kind: 'fail' }, 'PUT /workrecords/{id}');
  await openSampleRecord();
  await pressButton('Save changes');
  await screen.findByText(/Couldn't send/);

  await fillField('Title', 'Bumper repainted');

  expect(screen.queryByText(/Couldn't send/)).toBeNull();
});

test('the editor opens on the current record, not the cached list row', async () => {
  api.setResponse('GET /workrecords/{id}', { ...sampleWorkRecord, laborCost: 9900 });
  await launchApp({ route: 'Console', account: sampleStaff });
  await pressRadio('Records');

  await pressButton(/Rear bumper scratch repaired/);

  expect(await screen.findByLabelText('Labor cost')).toHaveDisplayValue('9900');
});

test('a failed background refetch keeps the input', async () => {
  await openSampleRecord();
  await fillField('Title', 'Bumper repainted');
  await setOnline(false);
  await advanceTime(60_000);
  api.setFault({ kind: 'fail' });

  await setOnline(true);
  await advanceTime(1000);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bumper repainted');
});

test('a deleted record leaves the list', async () => {
  await launchApp({ route: 'Console', account: sampleStaff });
  await pressRadio('Records');
  await pressButton(/Rear bumper scratch repaired/);
  api.setResponse('GET /workrecords', createPage([]));

  await pressButton('Delete record');

  expect(await screen.findByText('Show the work you do')).toBeVisible();
  expect(api.getRequests('DELETE /workrecords/{id}')).toHaveLength(1);
});

test('deleting a record that a colleague has already deleted succeeds', async () => {
  api.setFault(
    { kind: 'refuse', problem: { status: 404, code: 'not_found' } },
    'DELETE /workrecords/{id}',
  );
  await openSampleRecord();

  await pressButton('Delete record');

  expect(await screen.findByText('Shop console')).toBeVisible();
});

test('deleting an edited record asks only once', async () => {
  await openSampleRecord();
  await fillField('Title', 'Bumper repainted');

  await pressButton('Delete record');

  await screen.findByText('Shop console');
  expect(adapters.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('a record is kept when the deletion is declined', async () => {
  adapters.requestConfirmation.mockResolvedValue(false);
  await openSampleRecord();

  await pressButton('Delete record');

  expect(api.getRequests('DELETE /workrecords/{id}')).toEqual([]);
});
