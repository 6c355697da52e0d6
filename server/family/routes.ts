import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { idField } from '@/domain/entities/fields';
import { plainCode } from '@/domain/input/text';
import type { Family } from '@/domain/protocol';
import type { Database, FamilyRow } from '../db/tables';
import { inTransaction } from '../db/transaction';
import { Refusal } from '../errors';
import { countTry, forgiveTry, networkOf } from '../limits';
import type { Services } from '../services';
import { finishDeletion } from '../upkeep';
import { createFamily, deleteFamily, joinFamily, removeMember, renewInviteCode } from './changes';
import { hasDeparted } from './departures';
import { describeFamily, lockFamily, requireOwner } from './queries';

const createBody = z.object({ formerId: idField.optional() });
const joinBody = z.object({
  inviteCode: z
    .string()
    .transform(plainCode)
    .refine((code) => !code.includes('\0'), 'must be letters and digits'),
});
const departureQuery = z.object({ familyId: idField, since: z.iso.datetime({ precision: 3 }) });
const memberParams = z.object({ userId: idField });

export function familyRoutes(app: FastifyInstance, services: Services): void {
  const { db, settings, wakeups } = services;

  async function changeFamily(change: (trx: Database) => Promise<FamilyRow>): Promise<Family> {
    const family = await inTransaction(db, async (trx) => describeFamily(trx, await change(trx)));
    wakeups.wake(family.id);
    return family;
  }

  app.post('/family', ({ userId, body }) => {
    const { formerId } = createBody.parse(body ?? {});
    return changeFamily((trx) => createFamily(trx, userId, formerId));
  });

  app.get('/family/departure', async ({ userId, query }) => {
    const { familyId, since } = departureQuery.parse(query);
    return { departed: await hasDeparted(db, familyId, userId, since) };
  });

  app.post('/family/join', async (request) => {
    const { inviteCode } = joinBody.parse(request.body);
    const guessers = {
      wrongInvitesPerUser: request.userId,
      // In local mode everyone is on one computer.
      ...(settings.mode !== 'local' && { wrongInvitesPerNetwork: networkOf(request) }),
    };
    await countTry(db, guessers);
    return changeFamily(async (trx) => {
      const family = await joinFamily(trx, request.userId, inviteCode);
      await forgiveTry(trx, guessers);
      return family;
    });
  });

  app.post('/family/invite-code', ({ userId }) =>
    changeFamily(async (trx) => {
      const family = await lockFamily(trx, userId);
      requireOwner(family, userId);
      return renewInviteCode(trx, family);
    }),
  );

  app.delete('/family/members/:userId', async ({ userId, params }, reply) => {
    const memberId = memberParams.parse(params).userId;
    await changeFamily(async (trx) => {
      const family = await lockFamily(trx, userId);
      if (memberId !== userId) requireOwner(family, userId);
      if (memberId === family.owner_id) {
        throw new Refusal('owner_cannot_leave', 'The owner cannot leave without deleting the family.');
      }
      return removeMember(trx, family, memberId);
    });
    return reply.status(204).send();
  });

  app.delete('/family', async ({ userId, log }, reply) => {
    await changeFamily(async (trx) => {
      const family = await lockFamily(trx, userId);
      requireOwner(family, userId);
      await deleteFamily(trx, family);
      return family;
    });
    await finishDeletion(services, log);
    return reply.status(204).send();
  });
}
