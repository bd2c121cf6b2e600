import type { ExpoConfig } from 'expo/config';
import appConfig from '../apps/mobile/app.json';

function rebaseRelativePath(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/^\.\//, '../apps/mobile/') : value;
}

export default JSON.parse(JSON.stringify(appConfig.expo), rebaseRelativePath) as ExpoConfig;
