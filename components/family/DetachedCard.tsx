import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useFamily, useSession } from '@/lib/core/session/state';
import { ownerEmailOf } from '@/lib/core/sync/account';
import { joinByCode } from '@/lib/family/changes';
import { useAction } from '@/lib/kit/feedback/actions';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { Button } from '../kit/Button';
import { Card, Column } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { LeaveOrDeleteFamily } from './AccountActions';
import { InviteCodeField } from './InviteCodeField';

function Rejoin({ owner }: { owner: string }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [code, setCode] = useState('');
  const { problems, show, clear } = useProblems<'code'>();
  const [join, busy] = useAction(async () => {
    const problem = await joinByCode(session, code);
    if (problem) show({ code: problem });
  });
  return (
    <>
      <Text>{t('family.detached.askOwner', { owner })}</Text>
      <InviteCodeField
        value={code}
        problem={problems.code}
        onSubmit={join}
        onChangeText={(typed) => {
          setCode(typed);
          clear({ code });
        }}
      />
      <Button label={t('family.setup.joinAction')} busy={busy} onPress={join} />
    </>
  );
}

/** Tells a user whose family the server does not have them in how to get it back there. */
export function DetachedCard(): ReactElement | null {
  const { t } = useTranslation();
  const { user, detached } = useAccount();
  const family = useFamily();
  const { exchange } = useSession();
  const [giveUp] = useAction(async () => {
    const confirmed = await confirmDestroying(
      t('family.detached.giveUpTitle'),
      t('family.detached.giveUpBody'),
      t('family.detached.giveUpAction'),
    );
    if (confirmed) await exchange.giveUpFamily();
  });
  if (!detached) return null;

  const other = detached.serverFamily;
  return (
    <Card paddingBottom="tight">
      <Text bold>{t('family.detached.title')}</Text>
      <Text color="quiet">{t('family.detached.safe')}</Text>
      {other ? (
        <Text>
          {t(`family.detached.${other.ownerId === user.id ? 'inOwnFamily' : 'inOtherFamily'}`, {
            owner: ownerEmailOf(other),
          })}
        </Text>
      ) : (
        <Rejoin owner={ownerEmailOf(family)} />
      )}
      <Column>
        <LeaveOrDeleteFamily />
        <Button kind="plainDestructive" label={t('family.detached.giveUp')} onPress={giveUp} />
      </Column>
    </Card>
  );
}
