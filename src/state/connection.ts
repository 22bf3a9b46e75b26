import { create } from 'zustand';
import { watchConnection, type ConnectionKind } from '@data/network/connection';

export const useConnection = create<{ kind: ConnectionKind }>(() => ({ kind: 'other' }));

watchConnection((kind) => useConnection.setState({ kind }));
