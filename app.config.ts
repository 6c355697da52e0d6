import type { ConfigContext } from 'expo/config';

export default ({ config }: ConfigContext): ConfigContext['config'] => ({
  ...config,
  extra: { serverUrl: process.env.SERVER_URL, serverPort: process.env.PORT ?? '8080' },
});
