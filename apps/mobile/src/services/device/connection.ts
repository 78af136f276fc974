import NetInfo from '@react-native-community/netinfo';

// Left alone, the library would probe a Google address. Only a sync can tell if our server answers.
// This is set once, as configuring drops every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back whenever the network changes. Gives the function that stops it. */
export function watchConnection(onChange: () => void): () => void {
  return NetInfo.addEventListener(onChange);
}
