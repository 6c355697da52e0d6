import { defineBackgroundWork } from '../device/background';
import { rescheduleReminders } from '../reminders/scheduler';
import { resumeSession } from '../session/lifecycle';
import { currentSession, useSessionState } from '../session/state';

// The system may start the app for this alone, with no screen. The session stays open for when one comes.
defineBackgroundWork(async () => {
  await resumeSession();
  if (useSessionState.getState().phase !== 'signedIn') return;
  try {
    await currentSession().exchange.syncOnce();
  } finally {
    await rescheduleReminders();
  }
});
