import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Family } from '@/domain/protocol';
import { useAccount, useSession } from '@/lib/core/session/state';
import { ownerEmailOf } from '@/lib/core/sync/lost-place';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { Button } from '../kit/Button';
import { Card } from '../kit/Stacks';
import { Text } from '../kit/Text';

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
      t('family.lostPlace.giveUpTitle'),
      t('family.lostPlace.giveUpBody'),
      t('family.lostPlace.giveUpAction'),
    );
    if (confirmed) await exchange.giveUpLostPlace();
  });

  return (
    <Card paddingBottom="tight">
      <Text bold>{t('family.lostPlace.safe')}</Text>
      <Text>
        {family.ownerId === user.id
          ? t('family.lostPlace.ownerBody')
          : t('family.lostPlace.body', { owner: ownerEmailOf(family) })}
      </Text>
      {otherFamily && (
        <Text>
          {t(`family.lostPlace.${otherFamily.ownerId === user.id ? 'inOwnFamily' : 'inOtherFamily'}`, {
            owner: ownerEmailOf(otherFamily),
          })}
        </Text>
      )}
      <Button kind="plainDestructive" label={t('family.lostPlace.giveUp')} onPress={giveUp} />
    </Card>
  );
}
