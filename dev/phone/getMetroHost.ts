import { TurboModuleRegistry, type TurboModule } from 'react-native';
import { LOOPBACK_HOST } from '../environment/ports';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** Returns the address by which this device reaches the computer. */
export function getMetroHost(): string {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  // Without Metro, an iPhone runs the bundle file that Xcode embedded.
  return scriptURL.startsWith('http')
    ? new URL(scriptURL).hostname
    : LOOPBACK_HOST;
}
