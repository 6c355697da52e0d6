import { act, screen, waitFor } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import sharp from 'sharp';
import { change, ownerWithBaby } from '../support/caller';
import { jpeg, storePhoto } from '../support/pictures';
import { File } from './stand-ins/expo-file-system';
import * as picker from './stand-ins/expo-image-picker';
import { Asset, requestPermissionsAsync } from './stand-ins/expo-media-library';
import { openPhone, press, server } from './support/phone';
import { sharedBy } from './support/sharing';

const shownUris = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);

test('the viewer swipes, holds one full photo, and saves or shares a copy of it', async () => {
  const owner = await ownerWithBaby(server.url);
  const second = await jpeg({ width: 240, height: 320 });
  const photoIds = [await storePhoto(server.url, owner), await storePhoto(server.url, owner, second)];
  const added = change('milestone', { babyId: owner.babyId, title: 'Picnic', date: '2024-03-06', photoIds });
  await owner.store([added]);
  await openPhone({ email: owner.email, path: `/milestones/photo/${added.id}` });
  await screen.findByText('Photo 1 of 2');

  // Loaded late, since the library's native side is replaced only as the app loads.
  const { GestureDetector } = jest.requireActual('react-native-gesture-handler');
  const { fireGestureHandler } = jest.requireActual('react-native-gesture-handler/jest-utils');
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  await act(async () => fireGestureHandler(gesture, [{ translationX: -20 }, { translationX: -300 }]));
  await screen.findByText('Photo 2 of 2');
  const full = await waitFor(() => {
    const uris = shownUris().filter((uri) => uri?.includes('.full.'));
    expect(uris).toEqual([expect.stringContaining(photoIds[1])]);
    return uris[0];
  });

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Save photo');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  await press('Save photo');
  await screen.findByText('Photo saved');
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(Asset.create.mock.calls).toEqual([[full]]);

  const { file } = await sharedBy('Share photo');
  expect(file.name).toBe('Mia-Picnic-2.jpg');
  expect(await sharp(file.path).metadata()).toMatchObject({ width: 240, height: 320 });
  expect(new File(full).exists).toBe(true);
});

test('a month takes a photo from the camera, and the months reach the share sheet', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T15:00:00Z', path: '/milestones/months' });
  await press('Add a photo for 2 months');
  picker.launchCameraAsync.mockResolvedValueOnce(picker.chosen({ bytes: await jpeg() }));
  await press('Take a photo with the camera');
  await screen.findByRole('button', { name: 'Open 2 months' });

  await press('Share as one picture');
  await screen.findByLabelText('Card: Mia’s first year, 1 photo');
  screen.UNSAFE_getAllByType(Image).forEach((image) => act(() => image.props.onLoadEnd?.()));
  expect((await sharedBy('Share card')).file.name).toBe('Mias-first-year.jpg');
});
