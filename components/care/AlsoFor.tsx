import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiblings } from '@/lib/care/hooks';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { FormBaby } from '../family/FormBaby';
import { Chip } from '../kit/Chips';
import { Column, Row } from '../kit/Stacks';
import type { RecordDraft } from './RecordFields';

/** A new record's baby, beside the siblings who can each get a record of their own from the same form. */
export function AlsoFor({ draft }: { draft: FormDraft<RecordDraft> }): ReactElement {
  const { t } = useTranslation();
  const { babyId, alsoFor } = draft.values;
  const siblings = useSiblings(babyId);
  if (siblings.length === 0) return <FormBaby draft={draft} />;
  const toggled = (id: string): string[] =>
    alsoFor.includes(id) ? alsoFor.filter((other) => other !== id) : [...alsoFor, id];
  return (
    <Row flexWrap="wrap" gap="tight" alignItems="flex-start">
      <Column maxWidth="100%">
        <FormBaby draft={draft} />
      </Column>
      {siblings.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={t('care.form.alsoFor', { name })}
          checked={alsoFor.includes(id)}
          onPress={() => draft.update({ alsoFor: toggled(id) })}
        />
      ))}
    </Row>
  );
}
