import { isAxiosError } from 'axios';
import { setImmediate as settle } from 'node:timers/promises';
import { DAY_MS } from '@/domain/calendar';
import { MOST_CO_CAREGIVERS } from '@/domain/protocol';
import { readAccount } from '@/lib/core/sync/account';
import { coCaregiver, ownerWithBaby } from '../caller';
import { dropConnections, headlessPhone, syncAll } from '../headless-phone';
import { caregivers } from './caregivers';
import { chanceOf } from './chance';
import { faultyNetwork } from './network';
import { checkEndState, serverVersions } from './verdict';

const STEPS = 700;

class DiskFault extends Error {}

/** Fails one of the phone's next few writes, in the middle of whatever it is storing. */
function breakDiskSoon({ connection }, chance) {
  const run = (connection.soundRun ??= connection.runAsync);
  let left = chance.below(6);
  connection.runAsync = (...args) => (left-- === 0 ? Promise.reject(new DiskFault()) : run(...args));
}

/** Lets seven phones of one family loose on `server`, calms everything down, and checks where they end. */
export async function simulate(server, seed: number) {
  const chance = chanceOf(seed);
  const network = faultyNetwork(chance);
  const owner = await ownerWithBaby(server.url);
  const users = [owner];
  while (users.length <= MOST_CO_CAREGIVERS) users.push(await coCaregiver(server.url, owner.family));
  const phones = await Promise.all(users.map((user) => headlessPhone(server.url, user)));
  const witness = await headlessPhone(server.url, owner);

  let time = Date.parse('2024-06-01T12:00:00Z');
  for (const phone of phones) {
    const wrongBy = chance.pick([0, 0, 0, 0, DAY_MS, -DAY_MS, 10 * DAY_MS, -10 * DAY_MS]);
    phone.now = () => time + wrongBy;
    if (chance.odds(0.7)) await phone.sync();
    phone.network = network.carry(phone);
  }

  const crashes = [];
  const tolerate = (error) => void (isAxiosError(error) || error instanceof DiskFault || crashes.push(error));
  const people = caregivers(chance, owner.family.id, [owner.babyId]);
  const everStored = [];
  const rolledBack = new Set();
  let backup;

  // A real server would refuse every token, so each phone signs in again. Its user joins when given the code.
  async function comeBackEmpty() {
    const versions = Object.values(await serverVersions(witness.api));
    everStored.push(...versions);
    for (const { id } of versions) rolledBack.add(id);
    await server.startOver().then(dropConnections);
    backup = undefined;
    for (const [index, phone] of phones.entries()) {
      network.cutOff(phone);
      calm(phone);
      users[index] = await phone.signIn();
    }
    await phones[0].exchange.refreshAccount();
    await witness.signIn();
    const { family } = (await users[0].send('GET', '/account')).body;
    for (const [index, phone] of phones.entries()) {
      if (chance.odds(0.5)) await phone.exchange.refreshAccount();
      await users[index].send('POST', '/family/join', { inviteCode: family.inviteCode });
      if (await phone.store.read(readAccount).then(({ detached }) => detached))
        await phone.exchange.refreshAccount();
      phone.network = network.carry(phone);
    }
  }

  function calm(phone) {
    phone.network = witness.network;
    phone.connection.runAsync = phone.connection.soundRun ?? phone.connection.runAsync;
  }

  async function backUpOrRestore() {
    const versions = await serverVersions(witness.api);
    if (!backup) return void (backup = { folder: await server.backUp(), versions });
    everStored.push(...Object.values(versions));
    for (const { id, updatedAt } of Object.values(versions)) {
      if (backup.versions[id]?.updatedAt !== updatedAt) rolledBack.add(id);
    }
    await server.restore(backup.folder).then(dropConnections);
    if (chance.odds(0.5)) backup = undefined;
  }

  for (let step = 0; step < STEPS; step++) {
    const act = chance.weighted([
      [network.isQuiet() ? 0 : 66, network.moveOne],
      [10, (phone) => void phone.sync().catch(tolerate)],
      [3, (phone) => void phone.exchange.pull().catch(tolerate)],
      [3, people.create],
      [11, people.edit],
      [1.5, people.open],
      [4, people.saveForm],
      [1.2, people.remove],
      [1, people.undo],
      [0.3, people.addBaby],
      [0.7, (phone) => breakDiskSoon(phone, chance)],
      [0.7, (phone) => (network.cutOff(phone), phone.launch())],
      [0.1, () => server.restart().then(dropConnections)],
      [seed % 2 === 0 ? 0.5 : 0, backUpOrRestore],
      [seed % 3 === 0 ? 0.25 : 0, comeBackEmpty],
    ]);
    time += chance.pick([0, 1, 1000, 60_000]);
    await Promise.resolve(act(chance.pick(phones))).catch(tolerate);
    await settle();
    if (crashes.length > 0) throw crashes[0];
  }

  while (!network.isQuiet()) await network.moveOne().then(() => settle());
  phones.forEach(calm);
  // A conflict that the last phone finds takes one more round to reach the first.
  await syncAll(...phones, ...phones);

  if (crashes.length > 0) throw crashes[0];
  const versions = await serverVersions(witness.api);
  await checkEndState({ phones, onServer: versions, ...people, everStored, rolledBack });
  await Promise.all([witness, ...phones].map(({ store }) => store.close()));
}
