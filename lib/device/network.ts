import NetInfo from '@react-native-community/netinfo';

/** Only a hint: the system can be wrong either way, so requests are tried whatever it says. */
export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  // The default probe would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
