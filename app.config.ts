import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const SERVER_URL = process.env.SERVER_URL;

// A wrong address would show only on the phone, as a server that never answers.
if (SERVER_URL && !(/^https?:\/\//.test(SERVER_URL) && URL.canParse(SERVER_URL))) {
  throw new Error(`SERVER_URL must be an address such as https://baby.example.org, not "${SERVER_URL}".`);
}

/** A free Apple account cannot sign push, which expo-notifications claims although reminders are local. */
function withEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    if (process.env.TIME_SENSITIVE_REMINDERS === '1')
      entitled.modResults['com.apple.developer.usernotifications.time-sensitive'] = true;
    return entitled;
  });
}

export default ({ config }: ConfigContext): ExpoConfig =>
  withEntitlements({
    ...(config as ExpoConfig),
    extra: {
      ...config.extra,
      serverUrl: SERVER_URL || undefined,
      serverPort: process.env.PORT || '8080',
      bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
    },
  });
