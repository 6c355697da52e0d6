import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { suggestionsFrom } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import { MILESTONE_TITLE } from '@/domain/entities/milestone';
import type { Problem } from '@/domain/input/parsed';
import {
  FIRST_STAGES,
  keyOfFirst,
  monthsOld,
  rankFirsts,
  stageOf,
  type First,
} from '@/domain/milestones/firsts';
import { formatCorrectedAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { useStored } from '@/lib/kit/live/queries';
import { firstsMatching, firstTitle, firstTitled, readUnsavedFirsts } from '@/lib/milestones/suggestions';
import { Button, IconButton } from '../kit/Button';
import { Sheet } from '../kit/Sheet';
import { Column } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { TextField } from '../kit/TextField';
import { FirstTiles, Tile } from './FirstTiles';

const SUGGESTIONS_SHOWN = 7;

interface TitleFieldProps {
  baby: Baby;
  /** The suggestions fit the baby's age on it. */
  date: CalendarDate;
  value: string;
  problem?: Problem;
  onChange(changes: { title: string; sourceKey?: string }): void;
}

export function TitleField({ baby, date, value, problem, onChange }: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const [browsing, setBrowsing] = useState(false);
  const unsaved =
    useStored(['milestone'], ['unsavedFirsts', baby.id], (db) => readUnsavedFirsts(db, baby.id)) ?? [];
  const months = monthsOld(suggestionsFrom(baby, date), date);
  const correctedAge = formatCorrectedAge(baby, date);
  const suggested = firstTitled(value) ? [] : rankFirsts(firstsMatching(unsaved, value), months);
  const shown = suggested
    .filter((first) => months >= 0 || value || stageOf(first) === 'pregnancy')
    .slice(0, SUGGESTIONS_SHOWN);

  function pick(first: First): void {
    Keyboard.dismiss();
    setBrowsing(false);
    onChange({ title: firstTitle(first), sourceKey: keyOfFirst(first) });
  }

  return (
    <Column gap="snug">
      <TextField
        label={t('milestones.form.title')}
        placeholder={t('milestones.form.titlePlaceholder')}
        value={value}
        problem={problem}
        countUpTo={value ? MILESTONE_TITLE.max : undefined}
        onChangeText={(title) => onChange({ title })}
        accessory={
          value ? (
            <IconButton
              icon="close-circle"
              color="quiet"
              label={t('milestones.form.clearTitle')}
              onPress={() => onChange({ title: '' })}
            />
          ) : undefined
        }
      />
      {suggested.length > 0 && (
        <FirstTiles label={t('milestones.form.suggestions')} firsts={shown} onPick={pick}>
          {suggested.length > shown.length && (
            <Tile
              soft
              icon="ellipsis-horizontal"
              label={t('milestones.form.allFirsts')}
              onPress={() => setBrowsing(true)}
            />
          )}
        </FirstTiles>
      )}
      {correctedAge && suggested.length > 0 && (
        <Text size="small" color="quiet">
          {t('birth.suggestedFor', { age: correctedAge })}
        </Text>
      )}
      {browsing && (
        <Sheet title={t('milestones.form.allFirsts')} onClose={() => setBrowsing(false)}>
          {FIRST_STAGES.map((stage) => {
            const firsts = unsaved.filter((first) => stageOf(first) === stage);
            return (
              firsts.length > 0 && (
                <Column key={stage} gap="snug" marginTop="tight">
                  <Overline aria-level={3}>{t(`milestones.stages.${stage}`)}</Overline>
                  <FirstTiles label={t(`milestones.stages.${stage}`)} firsts={firsts} onPick={pick} />
                </Column>
              )
            );
          })}
          <Button kind="plain" label={t('common.close')} onPress={() => setBrowsing(false)} />
        </Sheet>
      )}
    </Column>
  );
}
