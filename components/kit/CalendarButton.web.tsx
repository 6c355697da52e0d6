import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './Button';
import type { CalendarButtonProps } from './CalendarButton';
import { Column } from './Stacks';

/** Opens the browser's own calendar, which hangs from an unseen date input. */
export function CalendarButton({ value, latest, label, onPick }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  return (
    <Column>
      <IconButton
        icon="calendar-outline"
        label={label ?? t('common.openCalendar')}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type="date"
        value={value ?? ''}
        max={latest}
        onChange={({ target }) => target.value && onPick(target.value)}
        style={{ position: 'absolute', right: 0, bottom: 0, width: 0, visibility: 'hidden' }}
      />
    </Column>
  );
}
