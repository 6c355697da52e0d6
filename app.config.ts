import type { ConfigContext } from 'expo/config';

const { SERVER_URL, PORT = '8080', BUGSNAG_API_KEY } = process.env;

export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  extra: { ...config.extra, serverUrl: SERVER_URL, serverPort: PORT, bugsnag: { apiKey: BUGSNAG_API_KEY } },
});
