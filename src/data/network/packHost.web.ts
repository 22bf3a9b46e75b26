import { createFetchHost } from './packFetch';
import { serverUrl } from './serverAddress';

export const packHost = createFetchHost(serverUrl);
