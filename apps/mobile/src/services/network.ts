import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address. Only our own server matters, and sync finds that out by asking it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
