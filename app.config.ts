import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { ...config.extra, apiBaseUrl: process.env.API_BASE_URL } };
}
