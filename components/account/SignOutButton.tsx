import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/lib/actions';
import { confirmDestroying } from '@/lib/questions';
import { signOut } from '@/lib/session/lifecycle';
import { useSession } from '@/lib/session/state';
import { warnOfUnsent } from '@/lib/sync/unsent';
import { Button } from '../Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [leave] = useAction(async () => {
    const warning = await warnOfUnsent(session);
    const confirmed = await confirmDestroying(
      t('account.signOut.title'),
      warning ?? t('account.signOut.body'),
      t(warning ? 'account.signOut.anyway' : 'account.signOut.action'),
    );
    if (confirmed) await signOut();
  });
  return <Button kind="outlined" label={t('account.signOut.action')} onPress={leave} />;
}
