import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DefaultTheme } from 'expo-router';
import { Platform } from 'react-native';
import { palettes } from '@/lib/kit/theme/palettes';
import { newEmail, ownerWithBaby } from '../support/caller';
import { DateTimePickerAndroid } from './stand-ins/@react-native-community+datetimepicker';
import { openPhone, press, server, type } from './support/phone';

test('tokens become plain native styles, on text and on controls', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, time: '2024-03-06T10:00:00Z' });

  expect(await screen.findByText('2m 5d · Day 66')).toHaveStyle({
    fontFamily: 'Inter_400Regular',
    fontSize: 14,
    lineHeight: 20,
    color: '#53645F',
  });
  await press('More', 'tab');
  const row = await screen.findByRole('button', { name: /^Settings/ });
  expect(row).toHaveStyle({ minHeight: 56, backgroundColor: '#FFFFFF', gap: 12 });
});

test('a control that is on screen takes the colours of a new theme', async () => {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path: '/settings' });
  const signOut = await screen.findByRole('button', { name: 'Sign out' });
  expect(signOut).toHaveStyle({ borderTopColor: palettes.light.outline });
  await press('Large text', 'switch');
  await waitFor(() => expect(signOut).toHaveStyle({ borderTopColor: palettes.lightContrast.outline }));
});

test("nothing behind a screen has the navigator's own grey", async () => {
  await openPhone();
  await screen.findByLabelText('E-mail');
  expect(JSON.stringify(screen.toJSON(), ['children', 'props', 'style', 'backgroundColor'])).not.toContain(
    DefaultTheme.colors.background,
  );
});

test("the platform's calendar fills the date field, and offers no day after today", async () => {
  await openPhone({ time: '2024-03-06T10:00:00Z' });
  await type('E-mail', newEmail());
  await press('Send code');
  await type('Code', '000000');
  await press('Sign in');
  await press('Open the calendar');

  const picker =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.calls[0][0]
      : screen.getByTestId('calendar').props;
  expect(picker.maximumDate).toEqual(new Date(2024, 2, 6, 23, 59));
  if (Platform.OS === 'android') picker.onValueChange({}, new Date(2024, 0, 31, 23, 30));
  else {
    fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, new Date(2024, 0, 31, 23, 30));
    await press('Done');
  }
  await waitFor(() => expect(screen.getByLabelText('Birth date')).toHaveDisplayValue('2024-01-31'));
});
