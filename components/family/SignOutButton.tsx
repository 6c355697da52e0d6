import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/lib/core/session/state';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { signOut } from '@/lib/startup/lifecycle';
import { warnOfUnsent } from '@/lib/sync-status/unsent';
import { Button } from '../kit/Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [leave] = useAction(async () => {
    const warning = await warnOfUnsent(session);
    const confirmed = await confirmDestroying(
      t('family.signOut.title'),
      warning ?? t('family.signOut.body'),
      t(warning ? 'family.signOut.anyway' : 'family.signOut.action'),
    );
    if (confirmed) await signOut();
  });
  return <Button kind="outlined" label={t('family.signOut.action')} onPress={leave} />;
}
