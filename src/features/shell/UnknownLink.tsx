import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** In place of the router's own page, which has no way to Safety. */
export function UnknownLink(): ReactElement {
  return <Redirect href="/" />;
}
