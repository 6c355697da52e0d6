import './lib/sync/background';
import 'expo-router/entry';
import { startCrashReports } from './lib/device/crash-reports';
import { followTimeZone } from './lib/device/time-zone';
import { resumeSession } from './lib/session/lifecycle';

startCrashReports();
followTimeZone();
// The database opens on its own thread while the first screen is being prepared.
void resumeSession();
