import { act, screen, waitFor } from '@testing-library/react-native';
import { change, ownerWithBaby } from '../support/caller';
import { jpeg, servedPhoto, storePhoto } from '../support/pictures';
import { chooseDocuments } from './stand-ins/expo-document-picker';
import { Directory, File, Paths } from './stand-ins/expo-file-system';
import { shareAsync } from './stand-ins/expo-sharing';
import { openPhone, press, server } from './support/phone';
import './support/uploads';

test('the ZIP reaches the share sheet, leaves the phone at sign-out, and comes into another family', async () => {
  const [old, moved, picture] = [
    await ownerWithBaby(server.url),
    await ownerWithBaby(server.url),
    await jpeg(),
  ];
  const photoId = await storePhoto(server.url, old, picture);
  await old.store([
    change('milestone', { babyId: old.babyId, title: '会走路了', date: '2024-03-06', photoId }),
  ]);
  await openPhone({ email: old.email, path: '/export' });
  await press('Export everything');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.calls[0];
  expect(options).toMatchObject({ mimeType: 'application/zip', UTI: 'public.zip-archive' });
  const file = new File(uri);
  chooseDocuments({ [file.name]: await file.bytes() });
  await act(jest.requireActual('@/lib/startup/lifecycle').signOut);
  expect(file.exists).toBe(false);
  screen.unmount();

  await openPhone({ email: moved.email, path: '/import' });
  await press('Choose files');
  await screen.findByText('1 new entry for Mia');
  await press(/^Import/);
  await screen.findByText('1 entry imported');
  await waitFor(async () => {
    const [milestone] = await moved.entries('milestone');
    expect(milestone.title).toBe('会走路了');
    expect(picture.equals(await servedPhoto(server.url, moved, milestone.photoId))).toBe(true);
  });
});

test('a full phone is told so, and keeps no part of the ZIP', async () => {
  await openPhone({ email: (await ownerWithBaby(server.url)).email, path: '/export' });
  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  const handle = {
    writeBytes() {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  const opening = jest.spyOn(File.prototype, 'open').mockReturnValue(handle as never);
  await press('Export everything');
  await screen.findByText(/^This phone has no room/);
  await waitFor(() => expect(new Directory(Paths.cache, 'exports', 'zip').exists).toBe(false));
  expect(handle.close).toHaveBeenCalledTimes(1);
  expect(shareAsync).not.toHaveBeenCalled();
  opening.mockRestore();
  complaint.mockRestore();

  await press('Export everything');
  await screen.findByText('Your copy is ready');
});
