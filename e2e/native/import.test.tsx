import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { ownerWithBaby } from '../support/caller';
import { longExport, madeUpFiles } from '../support/imports';
import { chooseDocuments } from './stand-ins/expo-document-picker';
import { Directory, Paths } from './stand-ins/expo-file-system';
import { go, openPhone, press, server } from './support/phone';

const pickersCopies = () => new Directory(Paths.cache, 'DocumentPicker');

test("a ZIP is previewed, imported and undone, and the picker's copy does not stay", async () => {
  const { email } = await ownerWithBaby(server.url);
  await openPhone({ email, path: '/import' });
  chooseDocuments({ 'csv.zip': zipSync(madeUpFiles('baby-tracker-b')) });
  await press('Choose files');
  await screen.findByText('7 new entries for Mia');
  expect(screen.getByText('Mia_sleep.csv, line 3')).toBeTruthy();
  expect(pickersCopies().exists).toBe(true);

  await press('Import 7 entries');
  await press('See the Timeline');
  await screen.findByRole('button', { name: /^Formula, .*95 ml/ });
  expect(pickersCopies().exists).toBe(false);

  await go('/import');
  await press(/^Undo this import/);
  await press('Remove its entries');
  await screen.findByText('7 entries removed.');
});

test('an import goes on after its screen is left, and says when it is done', async () => {
  const { email } = await ownerWithBaby(server.url);
  await openPhone({ email, path: '/import' });
  chooseDocuments({ 'export.csv': longExport(20) });
  await press('Choose files');
  await screen.findByText('20 new entries for Mia');

  // Holds the database, as a long batch would.
  let release;
  const held = new Promise((resolve) => (release = resolve));
  void jest
    .requireActual('@/lib/core/session/state')
    .currentSession()
    .store.write(() => held);
  await press('Import 20 entries');
  await screen.findByRole('progressbar', { name: 'Importing' });
  await press('Back');
  release();
  await press('Open');
  await screen.findByRole('button', { name: /^Undo this import: Huckleberry, 20 entries/ });
});
