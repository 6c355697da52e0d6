import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ownerWithBaby } from '@/e2e/support/caller';
import { dropConnections } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { startDurableServer } from '@/e2e/support/server';
import { resendAfterRestore } from './resend';

async function startPortal(status) {
  const portal = createServer((_, reply) => reply.writeHead(status, { 'content-type': 'text/html' }).end());
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void portal.close());
  return `http://127.0.0.1:${portal.address().port}`;
}

test.each([200, 404])(
  "a hotel's Wi-Fi that answers %i to the checks after a restore settles nothing",
  async (status) => {
    const server = await startDurableServer();
    onTestFinished(server.stop);
    const phone = await photoPhone(server.url, await ownerWithBaby(server.url));
    async function upload() {
      const { photoId } = await phone.addMilestone();
      await eventually(() => phone.stateOf(photoId)).toBe('uploaded');
      await phone.sync();
      return photoId;
    }
    const kept = await upload();
    const backup = await server.backUp();
    const lost = await upload();
    phone.photos.stop();
    rmSync(path.join(server.env.DATA_DIR, 'photos'), { recursive: true });
    await server.restore(backup).then(dropConnections);
    await phone.sync();
    const check = () => resendAfterRestore(phone, phone.photos.folder, new AbortController().signal);
    const states = () => Promise.all([kept, lost].map(phone.stateOf));

    const baseURL = await startPortal(status);
    phone.network = (request, send) => send(request.method === 'HEAD' ? { ...request, baseURL } : request);
    await expect(check()).rejects.toThrow("not the server's");
    expect(await states()).toEqual(['uploaded', 'uploaded']);

    phone.network = (request, send) => send(request);
    await check();
    expect(await states()).toEqual(['uploaded', 'pending']);
  },
);
