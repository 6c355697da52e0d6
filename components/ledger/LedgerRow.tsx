import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '@/domain/entities';
import { centsOf } from '@/domain/ledger/amount';
import { formatDate } from '@/lib/kit/text/format';
import { formatMoney } from '@/lib/ledger/ledger';
import { useNotSent } from '@/lib/sync-status/summary';
import { CARD_SURFACE, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { NotSentMark } from '../sync-status/NotSent';

export function LedgerRow({ entry }: { entry: Entry<'ledger'> }): ReactElement {
  const { t } = useTranslation();
  const notSent = useNotSent(entry.id);
  const cents = centsOf(entry.amount);
  const income = entry.kind === 'income';
  const category = t(`ledger.category.${entry.category}`);
  const detail = [formatDate(entry.date, 'short'), entry.note].filter(Boolean).join(' · ');
  const kind = t(`ledger.totals.${entry.kind}`);
  return (
    <Tappable
      {...CARD_SURFACE}
      label={t('ledger.entry', {
        category,
        kind,
        amount: formatMoney(cents),
        detail: notSent ? `${detail}, ${notSent}` : detail,
      })}
      onPress={() => router.push(`/ledger/edit/${entry.id}`)}
      paddingHorizontal="cozy"
      paddingVertical="snug"
      borderRadius="field"
    >
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="snug">
        <Text bold>{category}</Text>
        <Text bold color={income ? 'accent' : 'ink'}>
          {formatMoney(income ? cents : -cents, 'always')}
        </Text>
      </Row>
      <Text size="small" color="quiet">
        {detail}
      </Text>
      <NotSentMark text={notSent} />
    </Tappable>
  );
}
