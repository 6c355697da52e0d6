import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Family } from '@/domain/protocol';
import { useAction } from '@/lib/actions';
import { confirmDestroying } from '@/lib/questions';
import { useAccount, useSession } from '@/lib/session/state';
import { ownerEmailOf } from '@/lib/sync/lost-place';
import { Button } from '../Button';
import { Card } from '../Stacks';
import { Text } from '../Text';

interface LostPlaceNoticeProps {
  family: Family;
  otherFamily: Family | null;
}

/** Tells a user whom a restore put out of `family` how to get back in. */
export function LostPlaceNotice({ family, otherFamily }: LostPlaceNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { exchange } = useSession();
  const [giveUp] = useAction(async () => {
    const confirmed = await confirmDestroying(
      t('account.lostPlace.giveUpTitle'),
      t('account.lostPlace.giveUpBody'),
      t('account.lostPlace.giveUpAction'),
    );
    if (confirmed) await exchange.giveUpLostPlace();
  });

  return (
    <Card paddingBottom="tight">
      <Text bold>{t('account.lostPlace.safe')}</Text>
      <Text>
        {family.ownerId === user.id
          ? t('account.lostPlace.ownerBody')
          : t('account.lostPlace.body', { owner: ownerEmailOf(family) })}
      </Text>
      {otherFamily && (
        <Text>
          {t(`account.lostPlace.${otherFamily.ownerId === user.id ? 'inOwnFamily' : 'inOtherFamily'}`, {
            owner: ownerEmailOf(otherFamily),
          })}
        </Text>
      )}
      <Button kind="plainDestructive" label={t('account.lostPlace.giveUp')} onPress={giveUp} />
    </Card>
  );
}
