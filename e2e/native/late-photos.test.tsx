import { act, screen, waitFor } from '@testing-library/react-native';
import { ownerWithBaby } from '../support/caller';
import { jpeg } from '../support/pictures';
import { ImageManipulator } from './stand-ins/expo-image-manipulator';
import * as picker from './stand-ins/expo-image-picker';
import { go, openPhone, press, server, type } from './support/phone';

const manipulate = ImageManipulator.manipulate.getMockImplementation();

/** Chooses `count` pictures. The last is not resized until the returned function is called. */
async function chooseWithSlowLast(count) {
  const answer = picker.chosen(...Array(count).fill({ bytes: await jpeg() }));
  let release;
  const released = new Promise((resolve) => (release = resolve));
  ImageManipulator.manipulate.mockImplementation((source) => {
    const context = manipulate(source);
    if (source !== answer.assets.at(-1).uri) return context;
    return { ...context, renderAsync: () => released.then(context.renderAsync) };
  });
  picker.launchImageLibraryAsync.mockResolvedValueOnce(answer);
  await press('Choose from the photo library');
  await screen.findByRole('button', { name: /^Preparing/ });
  return () => act(async () => release());
}

async function openAt(path) {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path });
  return owner;
}

async function reopen(path) {
  await press('Back');
  await go(path);
}

const saveButton = () => screen.getByRole('button', { name: 'Save' });

test('photos that finish after the diary form was reopened join what was done there since', async () => {
  const owner = await openAt('/diary/new');
  const finish = await chooseWithSlowLast(3);
  await screen.findByLabelText('Photo 2');
  await reopen('/diary/new');
  await press('Remove photo 1');
  await type('Text', 'At the park');
  await finish();

  await screen.findByLabelText('Photo 2');
  await waitFor(() => expect(saveButton()).toBeEnabled());
  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('diary')).toMatchObject([
      { text: 'At the park', photoIds: [expect.any(String), expect.any(String)] },
    ]),
  );
});

test('a reopened milestone form waits for its photo, and what was discarded stays so', async () => {
  const owner = await openAt('/milestones/new');
  await type('Note', 'Discarded');
  const finish = await chooseWithSlowLast(1);
  await reopen('/milestones/new');
  await press('Start over');
  await type('Title', 'First smile');
  expect(saveButton()).toBeDisabled();
  await finish();

  await waitFor(() => expect(saveButton()).toBeEnabled());
  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('milestone')).toMatchObject([
      { title: 'First smile', note: '', photoId: expect.any(String) },
    ]),
  );
});

test('Save waits while the closed picker is still fetching the photos', async () => {
  const owner = await openAt('/milestones/new');
  await type('Title', 'First smile');
  const bytes = await jpeg();
  let deliver;
  picker.launchImageLibraryAsync.mockReturnValueOnce(new Promise((resolve) => (deliver = resolve)));
  await press('Choose from the photo library');
  expect(saveButton()).toBeDisabled();
  expect(screen.getByText('Waiting for the photos…')).toBeOnTheScreen();
  await act(async () => deliver(picker.chosen({ bytes })));

  await waitFor(() => expect(saveButton()).toBeEnabled());
  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('milestone')).toMatchObject([{ photoId: expect.any(String) }]),
  );
});
