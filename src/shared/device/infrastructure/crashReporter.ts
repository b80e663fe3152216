import { TurboModuleRegistry } from 'react-native';

import type { CrashReporter } from '../ports';

/** Firebase is linked only into builds that have its configuration files, and importing it without them throws. */
async function loadCrashlytics(): Promise<((error: Error) => void) | null> {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // Creating the instance also installs the handlers for uncaught errors and rejections.
  const crashlytics = getCrashlytics();
  return error => recordError(crashlytics, error);
}

export function createCrashReporter(): CrashReporter {
  const recorder = loadCrashlytics().catch(() => null);
  return {
    reportError(error) {
      recorder.then(record => record?.(error instanceof Error ? error : new Error(String(error)))).catch(() => {});
    },
  };
}
