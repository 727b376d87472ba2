import { addNetworkStateListener, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { isDeepEqual } from 'remeda';

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function subscribeToReconnect(listener: () => void): () => void {
  let previousState: NetworkState | undefined;
  const subscription = addNetworkStateListener((state) => {
    // Android repeats an unchanged state whenever the signal strength or the bandwidth changes.
    if (state.isConnected && !isDeepEqual(previousState, state)) listener();
    previousState = state;
  });
  return () => subscription.remove();
}
