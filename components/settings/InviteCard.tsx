import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_CO_CAREGIVERS } from '@/domain/protocol';
import { renewInviteCode } from '@/lib/api/calls';
import { useCall } from '@/lib/api/useCall';
import { shareMessage } from '@/lib/device/message';
import { changeFamily } from '@/lib/family';
import { confirmDestroying } from '@/lib/questions';
import { useAccount, useFamily, useSession } from '@/lib/session/state';
import { showToast } from '@/lib/toasts';
import { Button } from '../Button';
import { Card, Column } from '../Stacks';
import { Text } from '../Text';

export function InviteCard(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { inviteCode: code, ownerId, members } = useFamily();
  const isOwner = useAccount().user.id === ownerId;
  const isFull = members.length > MOST_CO_CAREGIVERS;

  function share(): void {
    shareMessage(t('settings.invite.message', { code })).then(
      (how) => how === 'copied' && showToast({ message: t('settings.invite.copied') }),
      () => showToast({ message: t('settings.invite.shareFailed'), failed: true }),
    );
  }

  const [renew, renewing] = useCall(async () => {
    const title = t('settings.invite.renewTitle');
    if (
      await confirmDestroying(title, t('settings.invite.renewBody', { code }), t('settings.invite.renew'))
    ) {
      await changeFamily(session, renewInviteCode);
    }
  });

  return (
    <Card paddingBottom={isOwner ? 'tight' : 'cozy'}>
      <Column>
        <Text bold>{t('account.setup.inviteCode')}</Text>
        <Text size="figure" bold color="accent" letterSpacing={4} userSelect="text">
          {code}
        </Text>
        <Text size="small" color="quiet">
          {t(isFull ? 'settings.invite.full' : 'settings.invite.hint', { max: MOST_CO_CAREGIVERS })}
        </Text>
      </Column>
      <Column gap="tight">
        <Button kind="soft" icon="share-outline" label={t('settings.invite.share')} onPress={share} />
        {isOwner && (
          <Button kind="plain" label={t('settings.invite.renew')} busy={renewing} onPress={renew} />
        )}
      </Column>
    </Card>
  );
}
