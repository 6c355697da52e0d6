import type { ConfigContext } from 'expo/config';

export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  extra: {
    ...config.extra,
    serverUrl: process.env.SERVER_URL,
    serverPort: process.env.PORT ?? '8080',
    bugsnag: { apiKey: process.env.BUGSNAG_API_KEY },
  },
});
