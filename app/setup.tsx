import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '@/components/account/AccountActions';
import { BabyFields } from '@/components/account/BabyFields';
import { LostPlaceNotice } from '@/components/account/LostPlaceNotice';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chips';
import { ProblemText } from '@/components/FieldFrame';
import { Page } from '@/components/Page';
import { Card } from '@/components/Stacks';
import { TextField } from '@/components/TextField';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/baby-form';
import { parseCode } from '@/domain/input/text';
import { useAction } from '@/lib/actions';
import { callProblem } from '@/lib/api/problems';
import { today } from '@/lib/clock';
import { enterFamily, startFamily } from '@/lib/family';
import { useProblems } from '@/lib/problems';
import { useAccount, useSession } from '@/lib/session/state';

const WAYS = ['create', 'join'] as const;

export default function FamilySetup(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { user, waitingFor } = useAccount();
  const [chosenWay, setWay] = useState<(typeof WAYS)[number]>('create');
  const way = waitingFor ? 'join' : chosenWay;
  const [baby, setBaby] = useState(BLANK_BABY);
  const [inviteCode, setInviteCode] = useState('');
  const [showsAccount, setShowsAccount] = useState(false);
  const { problems, show, clear } = useProblems<keyof TypedBaby | 'inviteCode' | 'call'>();

  async function create(): Promise<void> {
    const parsed = parseBaby(baby, today());
    if (parsed.problems) return show(parsed.problems);
    await startFamily(session, parsed.values).catch((error) => show({ call: callProblem(error) }));
  }

  async function join(): Promise<void> {
    const { value, problem } = parseCode(inviteCode);
    if (problem) return show({ inviteCode: problem });
    if (waitingFor?.otherFamily) return show({ inviteCode: { code: 'account.lostPlace.leaveFirst' } });
    await enterFamily(session, value).catch((error) => show({ inviteCode: callProblem(error) }));
  }

  const [submit, busy] = useAction(way === 'create' ? create : join);

  if (waitingFor?.family.ownerId === user.id) {
    return (
      <Page title={t('account.lostPlace.ownerTitle')}>
        <LostPlaceNotice family={waitingFor.family} otherFamily={waitingFor.otherFamily} />
        <AccountActions />
      </Page>
    );
  }

  return (
    <Page
      title={t(waitingFor ? 'account.lostPlace.title' : 'account.setup.title')}
      footer={
        <>
          {problems.call && <ProblemText problem={problems.call} />}
          <Button label={t(`account.setup.${way}Action`)} busy={busy} onPress={submit} />
        </>
      }
    >
      {waitingFor ? (
        <LostPlaceNotice family={waitingFor.family} otherFamily={waitingFor.otherFamily} />
      ) : (
        <ChipGroup
          label={t('account.setup.how')}
          options={WAYS.map((value) => ({ value, label: t(`account.setup.${value}`) }))}
          value={way}
          onChange={setWay}
        />
      )}
      {way === 'create' ? (
        <BabyFields
          baby={baby}
          problems={problems}
          onChange={(changes) => {
            setBaby({ ...baby, ...changes });
            clear(changes);
          }}
        />
      ) : (
        <Card>
          <TextField
            label={t('account.setup.inviteCode')}
            hint={t('account.setup.inviteHint')}
            value={inviteCode}
            problem={problems.inviteCode}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={() => submit()}
            onChangeText={(typed) => {
              setInviteCode(typed);
              clear({ inviteCode });
            }}
          />
        </Card>
      )}
      {showsAccount || waitingFor?.otherFamily ? (
        <AccountActions />
      ) : (
        <Button kind="plain" label={t('account.setup.account')} onPress={() => setShowsAccount(true)} />
      )}
    </Page>
  );
}
