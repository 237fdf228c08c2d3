import { screen } from '@testing-library/react-native';

import { sampleStaff, sampleWorkRecord } from '../../../dev/stub/samples';
import { adapters, advanceTime, api, launchApp, pressButton } from '../../../test/testApp';

const UPLOAD_DELAY_MS = 10_000;
const createPhotoUrl = (digit) => `/photos/${String(digit).repeat(32)}`;
const getSavedPhotoUrls = () => api.getRequests('PUT /workrecords/{id}')[0]?.body.photoUrls;
const delayUploads = () =>
  api.setFault({ kind: 'delay', delayMs: UPLOAD_DELAY_MS }, 'POST /photos');

function openEditor(photoUrls = []) {
  api.setResponse('GET /workrecords/{id}', { ...sampleWorkRecord, photoUrls });
  const params = { workRecordId: sampleWorkRecord.id };
  return launchApp({ route: 'WorkRecordEditor', params, account: sampleStaff });
}

async function addFailedPhoto() {
  api.setFault({ kind: 'fail' }, 'POST /photos');
  await pressButton('Add photos');
  await screen.findByRole('button', { name: 'Retry photo 1' });
}

async function submitAndWait() {
  await pressButton('Save changes');
  await advanceTime(UPLOAD_DELAY_MS + 1000);
}

test('a photo is sent as application/octet-stream', async () => {
  adapters.photoPicker.prepareUpload.mockResolvedValue(new Blob(['jpeg'], { type: 'image/jpeg' }));
  await openEditor();

  await pressButton('Add photos');

  await screen.findByText('Cover');
  const [{ headers }] = api.getRequests('POST /photos');
  expect(headers.get('Content-Type')).toBe('application/octet-stream');
});

test('saving waits for a running upload', async () => {
  delayUploads();
  await openEditor();
  await pressButton('Add photos');
  await screen.findByLabelText('Uploading photo 1');

  await submitAndWait();

  expect(getSavedPhotoUrls()).toEqual([createPhotoUrl(1)]);
});

test('photos upload one at a time', async () => {
  delayUploads();
  adapters.photoPicker.pickPhotos.mockResolvedValue([{ uri: 'file:///1' }, { uri: 'file:///2' }]);
  await openEditor();

  await pressButton('Add photos');
  await advanceTime(UPLOAD_DELAY_MS / 2);

  expect(api.getRequests('POST /photos')).toHaveLength(1);
});

test('a failed upload blocks saving, with the reason at the field and the button', async () => {
  await openEditor();
  await addFailedPhoto();

  await submitAndWait();

  expect(screen.getAllByText("A photo couldn't be uploaded. Retry or remove it.")).toHaveLength(2);
  expect(getSavedPhotoUrls()).toBeUndefined();
});

test('an upload that times out during a save blocks that save', async () => {
  api.setFault({ kind: 'delay', delayMs: 60_000 }, 'POST /photos');
  await openEditor();
  await pressButton('Add photos');

  await pressButton('Save changes');
  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Retry photo 1' })).toBeVisible();
  expect(getSavedPhotoUrls()).toBeUndefined();
});

test('Retry uploads a failed photo', async () => {
  await openEditor();
  await addFailedPhoto();
  api.clearFaults();

  await pressButton('Retry photo 1');

  expect(await screen.findByText('Cover')).toBeVisible();
});

test('saving uploads a failed photo again', async () => {
  await openEditor();
  await addFailedPhoto();
  api.clearFaults();

  await submitAndWait();

  expect(getSavedPhotoUrls()).toEqual([createPhotoUrl(1)]);
});

test('removing a failed photo allows saving', async () => {
  await openEditor();
  await addFailedPhoto();

  await pressButton('Remove photo 1');
  await submitAndWait();

  expect(getSavedPhotoUrls()).toEqual([]);
});

test('a photo removed during its upload stays removed', async () => {
  delayUploads();
  await openEditor();
  await pressButton('Add photos');

  await pressButton('Remove photo 1');
  await submitAndWait();

  expect(getSavedPhotoUrls()).toEqual([]);
});

test('discarding the form cancels a save that waits for an upload', async () => {
  delayUploads();
  await openEditor();
  await pressButton('Add photos');
  await pressButton('Save changes');

  await pressButton('Back');
  await advanceTime(2 * UPLOAD_DELAY_MS);

  expect(getSavedPhotoUrls()).toBeUndefined();
});

test("a refused upload shows the server's reason", async () => {
  api.setFault({ kind: 'refuse', problem: { detail: 'This photo is too large.' } }, 'POST /photos');
  await openEditor();

  await pressButton('Add photos');

  expect(await screen.findByText('This photo is too large.')).toBeVisible();
});

test('tapping a photo makes it the cover', async () => {
  await openEditor([2, 3].map(createPhotoUrl));

  await pressButton('Make photo 2 the cover');
  await submitAndWait();

  expect(getSavedPhotoUrls()).toEqual([3, 2].map(createPhotoUrl));
});

test('the picker is limited to the free slots', async () => {
  await openEditor([2, 3, 4, 5, 6].map(createPhotoUrl));

  await pressButton('Add photos');

  expect(adapters.photoPicker.pickPhotos).toHaveBeenCalledWith(3);
});

test('eight photos leave no slot to add more', async () => {
  await openEditor([2, 3, 4, 5, 6, 7, 8, 9].map(createPhotoUrl));

  await screen.findByText('Cover');

  expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
});

test('leaving after removing a photo asks first', async () => {
  await openEditor([createPhotoUrl(2)]);
  await pressButton('Remove photo 1');

  await pressButton('Back');

  expect(adapters.requestConfirmation).toHaveBeenCalled();
});
