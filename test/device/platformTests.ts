import { Platform } from 'react-native';

/** Defines tests that exist under one preset only, without reporting them as skipped. */
export function describePlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
