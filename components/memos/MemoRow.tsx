import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { editEntry } from '@/lib/core/db/edits';
import { useSession } from '@/lib/core/session/state';
import { attempt } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useNow } from '@/lib/kit/live/clock';
import type { Memo } from '@/lib/memos/memos';
import { formatMoment } from '@/lib/reminders/wording';
import { useNotSent } from '@/lib/sync-status/summary';
import { CARD_SURFACE, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { NotSentMark } from '../sync-status/NotSent';
import { MemoCheckbox } from './MemoCheckbox';

export function MemoRow({ memo }: { memo: Memo }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const now = useNow();
  const { id, text, dueAt, done } = memo;
  const notSent = useNotSent(id);
  const overdue = dueAt !== null && Date.parse(dueAt) <= now;
  const due =
    dueAt &&
    !done &&
    t(overdue ? 'memos.overdue' : 'memos.due', { moment: formatMoment(dueAt, localDateOf(now)) });

  async function tick(checked: boolean): Promise<void> {
    await store.write((tx) => editEntry(tx, 'memo', memo, { done: checked }));
    if (!checked) return;
    // The row moves to the end of the list, perhaps out of sight.
    const undo = (): Promise<void> =>
      store.write((tx) => editEntry(tx, 'memo', { ...memo, done: true }, { done: false }));
    showSnackbar({ message: t('memos.ticked'), action: { label: t('common.undo'), run: undo } });
  }

  return (
    <Row {...CARD_SURFACE} borderRadius="field" alignItems="stretch" paddingLeft="hair">
      <MemoCheckbox label={text} checked={done} onChange={(checked) => attempt(() => tick(checked))} />
      <Tappable
        label={t('memos.open', { memo: [text, due, notSent].filter(Boolean).join(', ') })}
        onPress={() => router.push(`/memos/edit/${id}`)}
        flex={1}
        justifyContent="center"
        paddingVertical="snug"
        paddingRight="cozy"
      >
        <Text color={done ? 'quiet' : 'ink'} textDecorationLine={done ? 'line-through' : 'none'}>
          {text}
        </Text>
        {due && (
          <Text size="small" bold={overdue} color={overdue ? 'warm' : 'quiet'}>
            {due}
          </Text>
        )}
        <NotSentMark text={notSent} />
      </Tappable>
    </Row>
  );
}
