import './lib/sync/background';
import 'expo-router/entry';
