import { emailSchema } from '@/domain/input/text';
import { PLANS, type Membership } from '@/domain/protocol';
import { SetupProblem } from '../errors';
import { extendMembership } from '../membership';
import type { Settings } from '../settings';
import { withExistingData } from './existing-data';

export async function grant(settings: Settings, typedEmail: string, typedPlan: string): Promise<Membership> {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) throw new SetupProblem(`"${typedEmail}" is not an e-mail address.`);
  const plan = PLANS.find((name) => name === typedPlan.toLowerCase());
  if (!plan) throw new SetupProblem(`The plan is ${PLANS.join(' or ')}, not "${typedPlan}".`);

  return withExistingData(settings, async (storage) => {
    const user = await storage.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow(
        () => new SetupProblem(`${email} has no account. They must sign in once first.`),
      );
    return extendMembership(storage, user.id, plan);
  });
}
