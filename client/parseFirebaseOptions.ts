import type { FirebaseOptions } from 'firebase/app';

const REQUIRED_OPTIONS = ['projectId', 'apiKey'] as const;

/** Checks the content of firebase.client.json, which a deployment fills in. */
export function parseFirebaseOptions(
  options: FirebaseOptions,
): FirebaseOptions {
  const missingNames = REQUIRED_OPTIONS.filter(name => !options[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `firebase.client.json has no value for: ${missingNames.join(', ')}`,
    );
  }
  return options;
}
