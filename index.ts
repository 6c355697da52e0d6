import './lib/startup/background-sync';
import 'expo-router/entry';
import { startCrashReports } from './lib/core/device/crash-reports';
import { keepListsDrawing } from './lib/core/device/list-drawing';
import { followTimeZone } from './lib/core/device/time-zone';
import { resumeSession } from './lib/startup/lifecycle';

startCrashReports();
followTimeZone();
keepListsDrawing();
// The database opens on its own thread while the first screen is being prepared.
void resumeSession();
