import { defineBackgroundWork } from '@/lib/core/device/background';
import { currentSession, useSessionState } from '@/lib/core/session/state';
import { rescheduleReminders } from '@/lib/reminders/scheduler';
import { resumeSession } from './lifecycle';

// The system may start the app for this alone, with no screen. The session stays open for when one comes.
defineBackgroundWork(async () => {
  await resumeSession();
  if (useSessionState.getState().phase !== 'signedIn') return;
  try {
    const { exchange } = currentSession();
    await exchange.syncOnce();
    await exchange.retryRefused();
  } finally {
    await rescheduleReminders();
  }
});
