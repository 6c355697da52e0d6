import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findZones } from '@/domain/imports/zones';
import { currentZone } from '@/lib/core/device/time-zone';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chips';
import { LinkRow } from '../kit/LinkRow';
import { Sheet } from '../kit/Sheet';
import { Row } from '../kit/Stacks';
import { TextField } from '../kit/TextField';

const MOST_OFFERED = 8;

const cityOf = (zone: string): string => zone.replace(/^.*\//, '').replaceAll('_', ' ');

interface ZoneChoiceProps {
  /** Without it, the phone's. */
  zone: string | undefined;
  onChange(zone: string): void;
}

export function ZoneChoice({ zone, onChange }: ZoneChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const own = currentZone();
  const chosen = zone ?? own;
  const leading = typed === '' ? [chosen, own].filter((name) => name !== null) : [];
  const offered =
    typed === null ? [] : [...new Set([...leading, ...findZones(typed)])].slice(0, MOST_OFFERED);
  const close = (): void => setTyped(null);

  return (
    <>
      <LinkRow
        icon="globe-outline"
        title={t('imports.questions.zone', {
          zone: chosen ? cityOf(chosen) : t('imports.questions.phoneZone'),
        })}
        detail={t('imports.questions.zoneHint')}
        onPress={() => setTyped('')}
      />
      {typed !== null && (
        <Sheet title={t('imports.questions.zoneTitle')} onClose={close}>
          <TextField
            label={t('imports.questions.city')}
            hint={offered.length === 0 ? t('imports.questions.noZone') : undefined}
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
          />
          <Row role="radiogroup" aria-label={t('imports.questions.zoneTitle')} flexWrap="wrap" gap="tight">
            {offered.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={cityOf(name)}
                checked={name === chosen}
                onPress={() => {
                  onChange(name);
                  close();
                }}
              />
            ))}
          </Row>
          <Button kind="plain" label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
