import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '@/components/family/AccountActions';
import { BabyFields } from '@/components/family/BabyFields';
import { LostPlaceNotice } from '@/components/family/LostPlaceNotice';
import { Button } from '@/components/kit/Button';
import { ChipGroup } from '@/components/kit/Chips';
import { ProblemText } from '@/components/kit/FieldFrame';
import { Page } from '@/components/kit/Page';
import { Card } from '@/components/kit/Stacks';
import { TextField } from '@/components/kit/TextField';
import { BLANK_BABY, parseBaby, type TypedBaby } from '@/domain/family/baby-form';
import { parseCode } from '@/domain/input/text';
import { callProblem } from '@/lib/core/api/trouble';
import { useAccount, useSession } from '@/lib/core/session/state';
import { enterFamily, startFamily } from '@/lib/family/changes';
import { useAction } from '@/lib/kit/feedback/actions';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { today } from '@/lib/kit/live/clock';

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
    if (waitingFor?.otherFamily) return show({ inviteCode: { code: 'family.lostPlace.leaveFirst' } });
    await enterFamily(session, value).catch((error) => show({ inviteCode: callProblem(error) }));
  }

  const [submit, busy] = useAction(way === 'create' ? create : join);

  if (waitingFor?.family.ownerId === user.id) {
    return (
      <Page title={t('family.lostPlace.ownerTitle')}>
        <LostPlaceNotice family={waitingFor.family} otherFamily={waitingFor.otherFamily} />
        <AccountActions />
      </Page>
    );
  }

  return (
    <Page
      title={t(waitingFor ? 'family.lostPlace.title' : 'family.setup.title')}
      footer={
        <>
          {problems.call && <ProblemText problem={problems.call} />}
          <Button label={t(`family.setup.${way}Action`)} busy={busy} onPress={submit} />
        </>
      }
    >
      {waitingFor ? (
        <LostPlaceNotice family={waitingFor.family} otherFamily={waitingFor.otherFamily} />
      ) : (
        <ChipGroup
          label={t('family.setup.how')}
          options={WAYS.map((value) => ({ value, label: t(`family.setup.${value}`) }))}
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
            label={t('family.setup.inviteCode')}
            hint={t('family.setup.inviteHint')}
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
        <Button kind="plain" label={t('family.setup.account')} onPress={() => setShowsAccount(true)} />
      )}
    </Page>
  );
}
