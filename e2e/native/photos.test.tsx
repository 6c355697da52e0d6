import { act, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import sharp from 'sharp';
import { change, ownerWithBaby } from '../support/caller';
import { jpeg, servedPhoto, storePhoto } from '../support/pictures';
import { Directory, Paths } from './stand-ins/expo-file-system';
import { decoded, saved } from './stand-ins/expo-image-manipulator';
import * as picker from './stand-ins/expo-image-picker';
import * as location from './stand-ins/expo-location';
import { go, openPhone, press, server, type } from './support/phone';
import { formParts } from './support/uploads';

const CAMERA = 'Take a photo with the camera';
const LIBRARY = 'Choose from the photo library';

async function openAt(path) {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path });
  return { ...owner, folder: new Directory(Paths.document, 'photos', owner.userId) };
}

const filesIn = (folder) => folder.list().map(({ name }) => name);

test("a library photo is resized once, kept in the app's folder and uploaded from there", async () => {
  const owner = await openAt('/diary/new');
  const answer = picker.chosen({ bytes: await jpeg({ width: 4032, height: 3024, orientation: 6 }) });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(answer);
  await press(LIBRARY);
  await screen.findByLabelText('Photo 1');

  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    exif: true,
    allowsMultipleSelection: true,
    selectionLimit: 9,
    orderedSelection: true,
  });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(saved.mock.calls).toEqual([
    [{ width: 1536, height: 2048, format: 'jpeg', compress: 0.85 }],
    [{ width: 480, height: 640, format: 'jpeg', compress: 0.75 }],
  ]);
  expect(decoded.size).toBe(0);
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));

  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('photo')).toMatchObject([{ uploadState: 'uploaded' }]),
  );
  const [{ id }] = await owner.entries('photo');
  const name = `${id}.full.jpg`;
  expect(formParts.mock.calls).toEqual([
    ['id', id],
    ['file', { uri: `${owner.folder.uri}/${name}`, name, type: 'image/jpeg' }],
  ]);
  expect(await sharp(await servedPhoto(server.url, owner, id)).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
  expect(filesIn(owner.folder)).toEqual([name, `${id}.thumb.jpg`]);
});

test('a denied camera leads to settings; an allowed one gives a photo that is not enlarged', async () => {
  await openAt('/diary/new');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press(CAMERA);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.launchCameraAsync.mockResolvedValueOnce(picker.chosen({ bytes: await jpeg() }));
  await press(CAMERA);
  await screen.findByLabelText('Photo 1');
  expect(picker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ['images'], quality: 1, exif: true });
  expect(saved).toHaveBeenCalledWith({ width: 320, height: 240, format: 'jpeg', compress: 0.85 });
  expect(screen.queryByText('Open settings')).toBeNull();
});

test('a photo taken while the system ended the app is there when its form opens again', async () => {
  await openAt('/diary/new');
  expect(picker.getPendingResultAsync).not.toHaveBeenCalled();
  let closeCamera;
  picker.launchCameraAsync.mockReturnValueOnce(new Promise((resolve) => (closeCamera = resolve)));
  await press(CAMERA);
  await press('Back');

  picker.getPendingResultAsync.mockResolvedValueOnce(picker.chosen({ bytes: await jpeg() }));
  await go('/diary/new');
  expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();

  // A picker that is still open may be writing there.
  expect(picker.copies.exists).toBe(true);
  closeCamera({ canceled: true, assets: null });
  await waitFor(() => expect(picker.copies.exists).toBe(false));
});

test("another phone's photo is shown from the app's folder, which signing out erases with any original", async () => {
  const owner = await openAt('/diary');
  const id = await storePhoto(server.url, owner);
  const { family, babyId } = owner;
  await owner.store([
    change('diary', { familyId: family.id, babyId, date: '2024-03-06T12:00:00Z', photoIds: [id] }),
  ]);
  await screen.findByLabelText('Photo');
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toContainEqual({
    uri: `${owner.folder.uri}/${id}.thumb.jpg`,
  });

  picker.chosen({ bytes: await jpeg() });
  await act(jest.requireActual('@/lib/startup/lifecycle').signOut);
  expect([owner.folder.exists, picker.copies.exists]).toEqual([false, false]);
});

test('location is asked for only by "near me", and typing still searches when it is denied', async () => {
  await openAt('/diary/new');
  await type('Place', 'par');
  await press('Paris, France');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Search near me');
  await screen.findByText(/may not use your location/);
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  await type('Place', 'syd');
  await press('Sydney, Australia');

  await press('Search near me');
  await screen.findByRole('button', { name: 'Paris, France' });
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: location.Accuracy.Low });
});
