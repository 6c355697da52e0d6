import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthTotals } from '@/domain/ledger/month';
import { formatMoney } from '@/lib/ledger/ledger';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

function Total({ name, totals }: { name: keyof MonthTotals; totals: MonthTotals }): ReactElement {
  const { t } = useTranslation();
  const words = { name: t(`ledger.totals.${name}`), amount: formatMoney(totals[name]) };
  return (
    <Column accessible role="group" aria-label={t('ledger.figure', words)} flexGrow={1}>
      <Text size="small" color="quiet">
        {words.name}
      </Text>
      <Text size={name === 'balance' ? 'page' : 'lead'} bold>
        {words.amount}
      </Text>
    </Column>
  );
}

export function TotalsCard({ totals }: { totals: MonthTotals }): ReactElement {
  return (
    <Card>
      <Total name="balance" totals={totals} />
      <Row flexWrap="wrap" gap="snug">
        <Total name="income" totals={totals} />
        <Total name="expense" totals={totals} />
      </Row>
    </Card>
  );
}
