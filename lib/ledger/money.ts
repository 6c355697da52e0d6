import { t } from '../text/i18n';

/** The ledger has no currency: a family keeps it in its own. */
export function formatMoney(cents: number, sign: 'whenNegative' | 'always' = 'whenNegative'): string {
  const amount = t('ledger.money', { amount: Math.abs(cents) / 100 });
  if (cents < 0) return `−${amount}`;
  return sign === 'always' ? `+${amount}` : amount;
}
