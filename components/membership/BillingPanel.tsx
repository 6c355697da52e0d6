import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plan } from '@/domain/protocol';
import { errorCodeOf } from '@/lib/core/api/client';
import { callProblem } from '@/lib/core/api/trouble';
import { useSession } from '@/lib/core/session/state';
import { useAction } from '@/lib/kit/feedback/actions';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { serverBilling } from '@/lib/membership/billing';
import { Button } from '../kit/Button';
import { ProblemText } from '../kit/FieldFrame';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

type Request = Plan | 'restore';

/** For the family's owner only. */
export function BillingPanel({ isMember }: { isMember: boolean }): ReactElement {
  const { t } = useTranslation();
  const billing = serverBilling(useSession());
  const { problems, show, clear } = useProblems<'billing'>();
  const [asked, setAsked] = useState<Request>();

  const [send, busy] = useAction(async (request: Request) => {
    setAsked(request);
    clear({ billing });
    try {
      const status = await (request === 'restore' ? billing.restore() : billing.purchase(request));
      if (!status.isMember) return show({ billing: { code: 'membership.problems.nothingToRestore' } });
      showSnackbar({ message: t(request === 'restore' ? 'membership.restored' : 'membership.bought') });
    } catch (error) {
      const off = errorCodeOf(error) === 'purchases_off';
      show({ billing: off ? { code: 'membership.problems.purchasesOff' } : callProblem(error) });
    }
  });

  const sending = (request: Request): { busy: boolean; onPress(): void } => ({
    busy: busy && asked === request,
    onPress: () => send(request),
  });
  const verb = isMember ? 'extend' : 'buy';

  return (
    <Column gap="snug">
      {problems.billing && <ProblemText problem={problems.billing} />}
      <Button
        kind={isMember ? 'outlined' : 'main'}
        label={t(`membership.${verb}.yearly`)}
        {...sending('yearly')}
      />
      <Button kind="outlined" label={t(`membership.${verb}.monthly`)} {...sending('monthly')} />
      <Text size="small" color="quiet" textAlign="center">
        {t('membership.noCharge')}
      </Text>
      <Button kind="plain" label={t('membership.restore')} {...sending('restore')} />
    </Column>
  );
}
