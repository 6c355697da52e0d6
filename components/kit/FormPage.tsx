import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/lib/kit/feedback/actions';
import { Button, IconButton } from './Button';
import { DraftNotice, type DraftNoticeProps } from './DraftNotice';
import { Page, type PageProps } from './Page';

export interface Removal {
  label: string;
  run(): Promise<void>;
}

interface FormPageProps extends Pick<PageProps, 'title' | 'backTo' | 'children'>, DraftNoticeProps {
  save(): Promise<void>;
  saveDisabled?: boolean;
  /** For a form that edits an entry. */
  removal?: Removal;
}

// The buttons hold their own busy state, so that a tap does not draw the whole form again before the write.
function SaveButton({ save, saveDisabled }: Pick<FormPageProps, 'save' | 'saveDisabled'>): ReactElement {
  const { t } = useTranslation();
  const [run] = useAction(save);
  return <Button label={t('common.save')} disabled={saveDisabled} onPress={run} />;
}

export function RemoveButton({ label, run }: Removal): ReactElement {
  const [remove] = useAction(run);
  return <IconButton icon="trash-outline" color="alert" label={label} onPress={remove} />;
}

/** The frame of a form that adds or edits an entry. */
export function FormPage({
  draft,
  dated,
  save,
  saveDisabled,
  removal,
  children,
  ...page
}: FormPageProps): ReactElement {
  return (
    <Page
      {...page}
      actions={removal && <RemoveButton {...removal} />}
      footer={<SaveButton save={save} saveDisabled={saveDisabled} />}
    >
      <DraftNotice draft={draft} dated={dated} />
      {children}
    </Page>
  );
}
