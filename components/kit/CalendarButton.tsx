import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { localDateOf, localInstantOf, type CalendarDate } from '@/domain/calendar';
import { today } from '@/lib/kit/live/clock';
import { useLook } from '@/lib/kit/theme/look';
import { Button, IconButton } from './Button';
import { Sheet } from './Sheet';

export interface CalendarButtonProps {
  value?: CalendarDate;
  latest?: CalendarDate;
  label?: string;
  onPick(date: CalendarDate): void;
}

/** Opens the platform's own calendar. */
export function CalendarButton({ value, latest, label, onPick }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useLook();
  const [shown, setShown] = useState<Date | null>(null);
  const title = label ?? t('common.openCalendar');
  const maximumDate = latest ? localInstantOf(latest, 23, 59) : undefined;

  function open(): void {
    Keyboard.dismiss();
    const wanted = value ?? today();
    // iOS shows a later day as the last one allowed, without telling, so Done would pick a day that was not shown.
    const noon = localInstantOf(latest && wanted > latest ? latest : wanted, 12);
    if (Platform.OS !== 'android') return setShown(noon);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: noon,
      maximumDate,
      onValueChange: (_, day) => onPick(localDateOf(day)),
    });
  }

  return (
    <>
      <IconButton icon="calendar-outline" label={title} onPress={open} />
      {shown && (
        <Sheet title={t('common.date')} onClose={() => setShown(null)}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={shown}
            maximumDate={maximumDate}
            accentColor={colors.accent}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_, day) => setShown(day)}
          />
          <Button
            label={t('common.done')}
            onPress={() => {
              onPick(localDateOf(shown));
              setShown(null);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
