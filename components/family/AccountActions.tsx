import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteFamily, deleteMember } from '@/lib/core/api/calls';
import { useAccount, useSession } from '@/lib/core/session/state';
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

/** Every way out: of this phone, of the family and of the account. */
export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { user, waitingFor, ...account } = useAccount();
  const family = waitingFor?.otherFamily ?? account.family;
  const role = family ? (family.ownerId === user.id ? 'owner' : 'caregiver') : 'alone';

  const [leave, leaving] = useCall(async () => {
    const message = waitingFor
      ? t('family.lostPlace.leaveOther')
      : [t('family.leave.body'), await warnOfUnsent(session)].filter(Boolean).join(' ');
    if (await confirmDestroying(t('family.leave.title'), message, t('family.leave.action'))) {
      await changeFamily(session, (api) => deleteMember(api, user.id));
    }
  });

  return (
    <Section title={t('family.title')}>
      <Card paddingBottom="tight">
        <Text color="quiet">{t('family.signedInAs', { email: user.email })}</Text>
        <SignOutButton />
        <Column>
          {role === 'caregiver' && (
            <Button kind="plainDestructive" label={t('family.leave.action')} busy={leaving} onPress={leave} />
          )}
          {role === 'owner' && (
            <DeleteButton
              label={t('family.deleting.family')}
              consequence={t('family.deleting.familyBody')}
              onDelete={() => changeFamily(session, deleteFamily)}
            />
          )}
          <DeleteButton
            label={t('family.deleting.account')}
            consequence={t(`family.deleting.accountBody.${role}`)}
            onDelete={destroyAccount}
          />
        </Column>
      </Card>
    </Section>
  );
}
