import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MOST_CO_CAREGIVERS } from '@/domain/protocol';
import { renewInviteCode } from '@/lib/core/api/calls';
import { shareMessage } from '@/lib/core/device/message';
import { useAccount, useFamily, useSession } from '@/lib/core/session/state';
import { changeFamily } from '@/lib/family/changes';
import { useCall } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { Button } from '../kit/Button';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

export function InviteCard(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { inviteCode: code, ownerId, members } = useFamily();
  const isOwner = useAccount().user.id === ownerId;
  const isFull = members.length > MOST_CO_CAREGIVERS;

  function share(): void {
    shareMessage(t('settings.invite.message', { code })).then(
      (how) => how === 'copied' && showSnackbar({ message: t('settings.invite.copied') }),
      () => showSnackbar({ message: t('settings.invite.shareFailed'), failed: true }),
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
        <Text bold>{t('family.setup.inviteCode')}</Text>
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
