import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/lib/kit/feedback/actions';
import { Button } from '../kit/Button';
import { Row } from '../kit/Stacks';

export type AfterSaving = 'leave' | 'addAnother';

interface SaveButtonsProps {
  offersAnother: boolean;
  disabled: boolean;
  save(then: AfterSaving): Promise<void>;
}

/** Apart from the form, so that a save under way draws only these again. */
export function SaveButtons({ offersAnother, disabled, save }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [run] = useAction(save);
  return (
    <Row gap="tight" alignItems="stretch">
      {offersAnother && (
        <Button
          kind="soft"
          flexShrink={1}
          paddingHorizontal="snug"
          label={t('milestones.form.saveAndAdd')}
          disabled={disabled}
          onPress={() => run('addAnother')}
        />
      )}
      <Button
        flexGrow={1}
        minWidth="35%"
        label={t('common.save')}
        disabled={disabled}
        onPress={() => run('leave')}
      />
    </Row>
  );
}
