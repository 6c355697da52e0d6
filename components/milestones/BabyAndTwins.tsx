import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Baby } from '@/lib/family/babies';
import type { FormDraft } from '@/lib/kit/forms/drafts';
import { FormBaby } from '../family/FormBaby';
import { Chip } from '../kit/Chips';
import { Row } from '../kit/Stacks';

interface BabyAndTwinsProps<Values> {
  draft: FormDraft<Values>;
  twins: Baby[];
  /** The baby cannot be switched. */
  disabled?: boolean;
}

/** A form's baby, with the choice to save for its twins too. */
export function BabyAndTwins<Values extends { babyId: string; forTwins: boolean }>({
  draft,
  twins,
  disabled,
}: BabyAndTwinsProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { forTwins } = draft.values;
  const formBaby = <FormBaby draft={draft} disabled={disabled} />;
  if (twins.length === 0) return formBaby;
  return (
    <Row flexWrap="wrap" gap="tight">
      {formBaby}
      <Chip
        role="checkbox"
        label={t('milestones.form.alsoFor', { twins: twins.map(({ name }) => name).join(', ') })}
        checked={forTwins}
        onPress={() => draft.update({ forTwins: !forTwins } as Partial<Values>)}
      />
    </Row>
  );
}
