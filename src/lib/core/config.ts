export interface AppConfig {
  /** The API's origin and optional path prefix, without a trailing slash. */
  apiUrl: string;
  privacyPolicyUrl: string;
  supportEmail: string;
}

let appConfig: AppConfig | undefined;

export function setAppConfig(config: AppConfig): void {
  appConfig = { ...config, apiUrl: config.apiUrl.replace(/\/$/, '') };
}

export function getAppConfig(): AppConfig {
  if (!appConfig) throw new Error('getAppConfig was called before setAppConfig');
  return appConfig;
}
