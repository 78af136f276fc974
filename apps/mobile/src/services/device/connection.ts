import NetInfo from '@react-native-community/netinfo';

/** Calls back whenever the network changes. Gives the function that stops it. */
export function watchConnection(server: string, onChange: () => void): () => void {
  // Left alone, the library would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${server}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  return NetInfo.addEventListener(onChange);
}
