import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '@/components/family/AccountActions';
import { BabyFields } from '@/components/family/BabyFields';
import { InviteCodeField } from '@/components/family/InviteCodeField';
import { Button } from '@/components/kit/Button';
import { ChipGroup } from '@/components/kit/Chips';
import { ProblemText } from '@/components/kit/FieldFrame';
import { Page } from '@/components/kit/Page';
import { Card } from '@/components/kit/Stacks';
import { Toggle } from '@/components/kit/Toggle';
import { BLANK_BABY, type TypedBaby } from '@/domain/family/baby-form';
import { callProblem } from '@/lib/core/api/trouble';
import { useSession } from '@/lib/core/session/state';
import { checkBaby, joinByCode, startFamily } from '@/lib/family/changes';
import { importAfterSetup } from '@/lib/imports/navigation';
import { useAction } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useProblems } from '@/lib/kit/forms/field-problems';

const WAYS = ['create', 'join'] as const;

export default function FamilySetup(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [way, setWay] = useState<(typeof WAYS)[number]>('create');
  const [baby, setBaby] = useState(BLANK_BABY);
  const [inviteCode, setInviteCode] = useState('');
  const [imports, setImports] = useState(false);
  const [showsAccount, setShowsAccount] = useState(false);
  const { problems, show, clear } = useProblems<keyof TypedBaby | 'inviteCode' | 'call'>();

  async function create(): Promise<void> {
    const parsed = checkBaby(baby);
    if (parsed.problems) return show(parsed.problems);
    await startFamily(session, parsed.values).then(
      (added) =>
        added ||
        showSnackbar({ message: t('family.setup.alreadyInOne', { name: parsed.values.name }), failed: true }),
      (error) => show({ call: callProblem(error) }),
    );
  }

  async function join(): Promise<void> {
    const problem = await joinByCode(session, inviteCode);
    if (problem) show({ inviteCode: problem });
  }

  const [submit, busy] = useAction(() => {
    importAfterSetup(way === 'create' && imports);
    return way === 'create' ? create() : join();
  });

  return (
    <Page
      title={t('family.setup.title')}
      footer={
        <>
          {problems.call && <ProblemText problem={problems.call} />}
          <Button label={t(`family.setup.${way}Action`)} busy={busy} onPress={submit} />
        </>
      }
    >
      <ChipGroup
        label={t('family.setup.how')}
        options={WAYS.map((value) => ({ value, label: t(`family.setup.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'create' ? (
        <>
          <BabyFields
            baby={baby}
            problems={problems}
            onChange={(changes) => {
              setBaby({ ...baby, ...changes });
              clear(changes);
            }}
          />
          <Card>
            <Toggle
              label={t('imports.atSetup.label')}
              hint={t('imports.atSetup.hint')}
              value={imports}
              onChange={setImports}
            />
          </Card>
        </>
      ) : (
        <Card>
          <InviteCodeField
            value={inviteCode}
            problem={problems.inviteCode}
            onSubmit={submit}
            onChangeText={(typed) => {
              setInviteCode(typed);
              clear({ inviteCode });
            }}
          />
        </Card>
      )}
      {showsAccount ? (
        <AccountActions />
      ) : (
        <Button kind="plain" label={t('family.setup.account')} onPress={() => setShowsAccount(true)} />
      )}
    </Page>
  );
}
