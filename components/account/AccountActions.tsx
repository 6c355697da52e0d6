import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFamily, deleteMember } from '@/lib/api/calls';
import { useCall } from '@/lib/api/useCall';
import { changeFamily } from '@/lib/family';
import { confirmDestroying } from '@/lib/questions';
import { destroyAccount } from '@/lib/session/lifecycle';
import { useAccount, useSession } from '@/lib/session/state';
import { warnOfUnsent } from '@/lib/sync/unsent';
import { Button } from '../Button';
import { Section } from '../settings/Section';
import { Card, Column } from '../Stacks';
import { Text } from '../Text';
import { DeleteButton } from './DeleteButton';
import { SignOutButton } from './SignOutButton';

/** Every way out: of this phone, of the family and of the account. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { user, waitingFor, ...account } = useAccount();
  const family = waitingFor?.otherFamily ?? account.family;
  const role = family ? (family.ownerId === user.id ? 'owner' : 'caregiver') : 'alone';

  const [leave, leaving] = useCall(async () => {
    const message = waitingFor
      ? t('account.lostPlace.leaveOther')
      : [t('account.leave.body'), await warnOfUnsent(session)].filter(Boolean).join(' ');
    if (await confirmDestroying(t('account.leave.title'), message, t('account.leave.action'))) {
      await changeFamily(session, (api) => deleteMember(api, user.id));
    }
  });

  return (
    <Section title={t('account.title')}>
      <Card paddingBottom="tight">
        <Text color="quiet">{t('account.signedInAs', { email: user.email })}</Text>
        <SignOutButton />
        <Column>
          {role === 'caregiver' && (
            <Button
              kind="plainDestructive"
              label={t('account.leave.action')}
              busy={leaving}
              onPress={leave}
            />
          )}
          {role === 'owner' && (
            <DeleteButton
              label={t('account.deleting.family')}
              consequence={t('account.deleting.familyBody')}
              onDelete={() => changeFamily(session, deleteFamily)}
            />
          )}
          <DeleteButton
            label={t('account.deleting.account')}
            consequence={t(`account.deleting.accountBody.${role}`)}
            onDelete={destroyAccount}
          />
        </Column>
      </Card>
    </Section>
  );
}
