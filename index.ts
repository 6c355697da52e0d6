import './lib/sync/background';
import 'expo-router/entry';
import { startCrashReports } from './lib/device/crash-reports';
import { keepListsDrawing } from './lib/device/list-drawing';
import { followTimeZone } from './lib/device/time-zone';
import { resumeSession } from './lib/session/lifecycle';

startCrashReports();
followTimeZone();
keepListsDrawing();
// The database opens on its own thread while the first screen is being prepared.
void resumeSession();
