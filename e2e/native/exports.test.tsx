import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, Platform } from 'react-native';
import sharp from 'sharp';
import { change, ownerWithBaby } from '../support/caller';
import { jpeg, storePhoto } from '../support/pictures';
import { decoded } from './stand-ins/expo-image-manipulator';
import { printToFileAsync } from './stand-ins/expo-print';
import { shareAsync } from './stand-ins/expo-sharing';
import { openPhone, press, server } from './support/phone';
import { sharedBy } from './support/sharing';

const NOW = '2024-03-06T15:00:00Z';

test("the doctor's PDF and spreadsheet reach the share sheet, and leave the phone at sign-out", async () => {
  const owner = await ownerWithBaby(server.url);
  const fever = { type: 'temp', time: '2024-03-05T09:00:00.000Z', celsius: 38, note: '=1+1' };
  await owner.store([change('record', { babyId: owner.babyId, ...fever })]);
  await openPhone({ email: owner.email, time: NOW, path: '/doctor' });

  const complaint = jest.spyOn(console, 'error').mockImplementation(() => {});
  printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await press('Share PDF summary');
  await screen.findByText(/^The file could not be made/);
  expect(shareAsync).not.toHaveBeenCalled();
  complaint.mockRestore();

  const pdf = await sharedBy('Share PDF summary');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    textZoom: 100,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    html: expect.stringContaining(`size: 595pt 842pt; margin: ${Platform.OS === 'ios' ? 0 : 42}pt`),
  });
  expect(pdf.file.name).toBe('Mia-care-2024-02-29-to-2024-03-06.pdf');
  expect(pdf.options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await pdf.file.text()).toContain('38.0 °C');

  await sharedBy('Share spreadsheet');
  const csv = await sharedBy('Share spreadsheet');
  expect(csv.options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(await csv.file.text()).toContain(`2024-03-05,09:00,Temperature,38.0 °C,"'=1+1"`);

  await act(jest.requireActual('@/lib/startup/lifecycle').signOut);
  expect([pdf.file.exists, csv.file.exists]).toEqual([false, false]);
});

async function phoneWithMilestone(picture, pathOf) {
  const owner = await ownerWithBaby(server.url);
  const photoId = await storePhoto(server.url, owner, picture);
  const added = change('milestone', {
    babyId: owner.babyId,
    title: '100% 会走路了',
    date: '2024-03-06',
    photoId,
  });
  await owner.store([added]);
  await openPhone({ email: owner.email, time: NOW, path: pathOf(added.id) });
}

test('the card waits for its photo, and is 1080×1350 on a screen of any density', async () => {
  await phoneWithMilestone(await jpeg(), (id) => `/milestones/${id}`);
  for (const density of Platform.OS === 'ios' ? [2, 3] : [1.5, 2.625, 3.5]) {
    const ratio = jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    await press('Share as a card');
    const twin = await waitFor(() => {
      const image = screen
        .UNSAFE_getAllByType(Image)
        .find(({ props }) => props.onLoadEnd && props.fadeDuration === 0);
      expect(image.props.source.uri).toMatch(/^file:.*full/);
      return image;
    });
    expect(twin.props.style.width * density).toBeCloseTo(884);
    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
    fireEvent(twin, 'loadEnd');

    const { file, options } = await sharedBy('Share card');
    expect(file.name).toBe('Mia-100-会走路了.jpg');
    expect(options).toMatchObject({ mimeType: 'image/jpeg', UTI: 'public.jpeg' });
    expect(await sharp(file.path).metadata()).toMatchObject({ width: 1080, height: 1350 });
    ratio.mockRestore();
  }
});

test('the book embeds a large photo in a smaller size, and lets go of its pixels', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 } as const;
  const grainy = sharp({ create: { width: 2048, height: 1536, channels: 3, background: 'gray', noise } });
  await phoneWithMilestone(await grainy.jpeg().toBuffer(), () => '/milestones');
  await press('Make a book');

  const { file } = await sharedBy('Make the book');
  const html = await file.text();
  expect(file.name).toBe('Mias-story.pdf');
  expect(html).toContain('100% 会走路了');
  const photos = [...html.matchAll(/<img src="data:image\/jpeg;base64,(.*?)"/g)];
  expect(photos).toHaveLength(2);
  const { width } = await sharp(Buffer.from(photos[1][1], 'base64')).metadata();
  expect(width).toBeGreaterThan(640);
  expect(width).toBeLessThanOrEqual(1600);
  expect(decoded.size).toBe(0);
});
