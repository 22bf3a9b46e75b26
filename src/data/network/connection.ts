import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export type ConnectionKind = 'wifi' | 'cellular' | 'other' | 'none';

/** Calls back with the connection now, and on each change. Returns the way to stop. */
export function watchConnection(onChange: (kind: ConnectionKind) => void): () => void {
  return NetInfo.addEventListener(({ type, isConnected }) => {
    if (isConnected === false) onChange('none');
    else onChange(type === 'wifi' || type === 'cellular' ? type : 'other');
  });
}
