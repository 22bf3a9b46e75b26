import type { ReactElement } from 'react';
import { CATALOGUE_ENTRIES } from '@core/analytics/catalogue';
import { NEVER_RECORDED } from '@core/analytics/neverRecorded';
import { KEEP_DAYS } from '@core/analytics/timing';
import { usePreferences } from '@state/settings';
import { Notice } from '@ui/Notice';
import { Page } from '@ui/Page';
import { PointList, type ListPoint } from './PointList';
import { WaitingPanel } from './WaitingPanel';

const COUNTED: ListPoint[] = CATALOGUE_ENTRIES.map(([, { records, prop }]) => ({
  text: records,
  detail: prop && `One of: ${Object.values(prop.values).join(', ')}`,
}));

const NEVER: ListPoint[] = NEVER_RECORDED.map((text) => ({ text }));

const HOW: ListPoint[] = [
  'Each item counts once a month, however often you do it.',
  'It waits until midnight UTC, which is 05:45 in Nepal. Then it joins whatever else is waiting and goes, at a random moment while the app is open, to our own server only.',
  `What cannot be sent within ${KEEP_DAYS} days is deleted.`,
  'The server adds one to each count and discards the rest. Like any server it sees your internet address and the time as the message arrives. It stores neither.',
  'Until the month ends your phone remembers which items it has sent, so as not to send them twice.',
].map((text) => ({ text }));

export function SharedScreen(): ReactElement {
  const isOn = usePreferences((preferences) => preferences.analyticsOn);
  return (
    <Page title="What is shared" kind="stack">
      {isOn ? (
        <Notice title="Sharing is on" icon="chart-bar">
          Only what is listed here is counted. You can switch it off in Settings.
        </Notice>
      ) : (
        <Notice title="Sharing is off" icon="lock-outline">
          Nothing is counted or sent. This page shows what would be, if you switched it on.
        </Notice>
      )}
      <WaitingPanel />
      <PointList title="Never counted or sent" icon="cancel" points={NEVER} />
      <PointList title="All that can be counted" icon="check" points={COUNTED} />
      <PointList title="How it is sent" icon="circle-small" points={HOW} />
    </Page>
  );
}
