import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MILESTONE_TITLE } from '@/domain/entities/milestone';
import type { Problem } from '@/domain/input/parsed';
import { FIRST_STAGES, keyOfFirst, rankFirsts, stageOf, type First } from '@/domain/milestones/firsts';
import { firstsMatching, firstTitle, firstTitled, useUnsavedFirsts } from '@/lib/milestones/suggestions';
import { Button, IconButton } from '../Button';
import { Chip } from '../Chips';
import { Sheet } from '../Sheet';
import { Column, Row } from '../Stacks';
import { Overline } from '../Text';
import { TextField } from '../TextField';

const SUGGESTIONS_SHOWN = 6;

interface TitleFieldProps {
  babyId: string;
  /** The baby's age on the form's date, which the suggestions fit. */
  months: number;
  value: string;
  problem?: Problem;
  onChange(changes: { title: string; sourceKey?: string }): void;
}

export function TitleField({ babyId, months, value, problem, onChange }: TitleFieldProps): ReactElement {
  const { t } = useTranslation();
  const [browsing, setBrowsing] = useState(false);
  const unsaved = useUnsavedFirsts(babyId) ?? [];
  const suggested = firstTitled(value) ? [] : rankFirsts(firstsMatching(unsaved, value), months);

  function pick(first: First): void {
    Keyboard.dismiss();
    setBrowsing(false);
    onChange({ title: firstTitle(first), sourceKey: keyOfFirst(first) });
  }

  const chipOf = (first: First): ReactElement => (
    <Chip key={first} label={firstTitle(first)} onPress={() => pick(first)} />
  );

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
        <Row role="group" aria-label={t('milestones.form.suggestions')} flexWrap="wrap" gap="tight">
          {suggested.slice(0, SUGGESTIONS_SHOWN).map(chipOf)}
          {suggested.length > SUGGESTIONS_SHOWN && (
            <Button kind="soft" label={t('milestones.form.allFirsts')} onPress={() => setBrowsing(true)} />
          )}
        </Row>
      )}
      {browsing && (
        <Sheet title={t('milestones.form.allFirsts')} onClose={() => setBrowsing(false)}>
          {FIRST_STAGES.map((stage) => {
            const firsts = unsaved.filter((first) => stageOf(first) === stage);
            return (
              firsts.length > 0 && (
                <Column key={stage} gap="snug" marginTop="tight">
                  <Overline aria-level={3}>{t(`milestones.stages.${stage}`)}</Overline>
                  <Row flexWrap="wrap" gap="tight">
                    {firsts.map(chipOf)}
                  </Row>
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
