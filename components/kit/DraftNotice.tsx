import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { parseDate } from '@/domain/input/date';
import { useAction } from '@/lib/kit/feedback/actions';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate } from '@/lib/kit/text/format';
import { Button } from './Button';
import { Row } from './Stacks';
import { Text } from './Text';

export interface DraftNoticeProps {
  draft: Pick<FormDraft<object>, 'restored' | 'begun' | 'startOver' | 'opened'>;
  /** The form's date, as typed. */
  dated?: { date: string; change(date: CalendarDate): void };
}

/** Tells why a form opened already filled in, and names a new entry's earlier day, which may be out of sight. */
export function DraftNotice({ draft, dated }: DraftNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const [startOver] = useAction(draft.startOver);
  const earlier = (day?: CalendarDate): string | undefined =>
    day && day < today ? formatDate(day, 'full') : undefined;
  const begun = earlier(draft.begun);
  const day = dated && !draft.opened ? earlier(parseDate(dated.date).value) : undefined;
  if (!draft.restored && !(begun && day)) return null;

  const restored = begun ? t('common.draft.restoredFrom', { day: begun }) : t('common.draft.restored');
  return (
    <Row backgroundColor="accentWash" borderRadius="field" flexWrap="wrap" justifyContent="flex-end">
      <Text size="small" flexGrow={1} flexBasis="50%" paddingLeft="cozy" paddingVertical="snug">
        {day ? t('common.draft.dated', { day }) : restored}
      </Text>
      <Row flexWrap="wrap" flexShrink={1} justifyContent="flex-end">
        {day && (
          <Button kind="plain" label={t('common.draft.useToday')} onPress={() => dated?.change(today)} />
        )}
        <Button kind="plain" label={t('common.draft.discard')} onPress={startOver} />
      </Row>
    </Row>
  );
}
