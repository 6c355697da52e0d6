import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFamily, deleteMember } from '@/lib/core/api/calls';
import { useAccount, useSession } from '@/lib/core/session/state';
import type { StoredAccount } from '@/lib/core/sync/account';
import { changeFamily } from '@/lib/family/changes';
import { useCall } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { destroyAccount } from '@/lib/startup/lifecycle';
import { warnOfUnsent } from '@/lib/sync-status/unsent';
import { Button } from '../kit/Button';
import { Section } from '../kit/Section';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { DeleteButton } from './DeleteButton';
import { SignOutButton } from './SignOutButton';

function roleOnServer({ user, family, detached }: StoredAccount): 'owner' | 'caregiver' | 'alone' {
  const ownerId = (detached ? detached.serverFamily : family)?.ownerId;
  if (!ownerId) return 'alone';
  return ownerId === user.id ? 'owner' : 'caregiver';
}

/** The way out of the family that the server has the user in. */
export function LeaveOrDeleteFamily(): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const account = useAccount();
  const role = roleOnServer(account);

  const [leave, leaving] = useCall(async () => {
    const message = account.detached
      ? t('family.detached.leaveOther')
      : [t('family.leave.body'), await warnOfUnsent(session)].filter(Boolean).join(' ');
    if (await confirmDestroying(t('family.leave.title'), message, t('family.leave.action'))) {
      await changeFamily(session, (api) => deleteMember(api, account.user.id));
    }
  });

  if (role === 'alone') return null;
  return role === 'caregiver' ? (
    <Button kind="plainDestructive" label={t('family.leave.action')} busy={leaving} onPress={leave} />
  ) : (
    <DeleteButton
      label={t('family.deleting.family')}
      consequence={t(account.detached ? 'family.detached.deleteOther' : 'family.deleting.familyBody')}
      onDelete={() => changeFamily(session, deleteFamily)}
    />
  );
}

/** Every way out: of this phone, of the family and of the account. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <Section title={t('family.title')}>
      <Card paddingBottom="tight">
        <Text color="quiet">{t('family.signedInAs', { email: account.user.email })}</Text>
        <SignOutButton />
        <Column>
          {!account.detached && <LeaveOrDeleteFamily />}
          <DeleteButton
            label={t('family.deleting.account')}
            consequence={t(`family.deleting.accountBody.${roleOnServer(account)}`)}
            onDelete={destroyAccount}
          />
        </Column>
      </Card>
    </Section>
  );
}
