import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from './types';

export function createConnectivity(): ConnectivityService {
  // By default NetInfo polls a third-party URL. The exchange's own heartbeat
  // already detects a network that does not reach the server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while it is unknown, which must not block orders.
    watchConnectivity: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
