import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypedAmount } from '@/domain/care/amounts';
import { JAUNDICE_SITES } from '@/domain/care/comparison';
import { Button } from '../kit/Button';

interface SameForAllSitesProps {
  typed: Record<string, unknown>;
  /** It shows under the site that holds the value, where the keypad does not cover it. */
  site: string;
  onChange(sites: Record<string, TypedAmount>): void;
}

/** A clinic often gives one jaundice value. While only `site` is filled in, this offers it for the others. */
export function SameForAllSites({ typed, site, onChange }: SameForAllSitesProps): ReactElement | null {
  const { t } = useTranslation();
  const filled = JAUNDICE_SITES.filter((name) => (typed[name] as TypedAmount).text.trim() !== '');
  if (filled.length !== 1 || filled[0] !== site) return null;
  const amount = typed[site] as TypedAmount;
  return (
    <Button
      kind="soft"
      label={t('care.form.sameForAll', { amount: amount.text.trim() })}
      onPress={() => onChange(Object.fromEntries(JAUNDICE_SITES.map((name) => [name, amount])))}
    />
  );
}
