import './lib/sync/background';
import 'expo-router/entry';
import { followTimeZone } from './lib/device/time-zone';

followTimeZone();
