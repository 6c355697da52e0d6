import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/lib/actions';
import { Button } from '../Button';

/** It holds the busy state itself, so that a tap does not draw the whole form again before the write. */
export function SaveButton({ save }: { save(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const [run] = useAction(save);
  return <Button icon="checkmark" label={t('common.save')} onPress={run} />;
}
