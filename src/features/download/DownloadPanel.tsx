import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import type { Problem } from '@core/download/problem';
import { isUnderWay, percentKept, type PackStatus } from '@core/download/status';
import { problemMessage } from '@core/download/wording';
import { sizeText } from '@core/format/figures';
import { useConnection } from '@state/connection';
import { Figure, FigureRow } from '@ui/Figure';
import { Notice } from '@ui/Notice';
import { Panel } from '@ui/Panel';
import { TransferProgress } from './TransferProgress';
import { useFreeBytes, useLookUpProblem } from './usePackOffer';

const NETWORKS = { wifi: 'Wi-Fi', cellular: 'Mobile data', other: 'Connected', none: 'Offline' };

/** Known before the user taps, so there is no need to let the download fail first. */
function spaceProblem({ state, offer }: PackStatus, freeBytes: number | null): Problem | null {
  const isOffered = state === 'none' || state === 'updateAvailable';
  if (!isOffered || !offer || freeBytes === null || freeBytes >= offer.neededBytes) return null;
  return { kind: 'space', neededBytes: offer.neededBytes, freeBytes };
}

/** The figures, the progress and whatever stands in the way. */
export function DownloadPanel({ status }: { status: PackStatus }): ReactElement {
  const network = useConnection(({ kind }) => kind);
  const freeBytes = useFreeBytes();
  const lookUpProblem = useLookUpProblem();
  const problem = status.problem ?? lookUpProblem ?? spaceProblem(status, freeBytes);
  const message = problem && problemMessage(problem);
  const kept = percentKept(status) > 0 ? ` The ${percentKept(status)}% that you have is safe.` : '';
  const hasBegun = isUnderWay(status);
  return (
    <>
      {message && (
        <Notice tone="caution" title={message.title}>
          {message.text + kept}
        </Notice>
      )}
      {status.isDamaged && status.state === 'none' && (
        <Notice tone="caution" title="The saved map is damaged">
          Download it again. Your journal, spending and tracks are not affected.
        </Notice>
      )}
      {status.wasSuperseded && (
        <Notice title="A newer map was published">
          The server no longer has the one that you began, so this is the new one from its start.
        </Notice>
      )}
      <Panel>
        {hasBegun && <TransferProgress status={status} />}
        {hasBegun && <Divider />}
        <FigureRow>
          <Figure
            isSmall={hasBegun}
            label="Pack size"
            value={status.offer ? sizeText(status.offer.sizeBytes) : '–'}
          />
          <Figure
            isSmall={hasBegun}
            label="Free space"
            value={freeBytes === null ? '–' : sizeText(freeBytes)}
          />
          <Figure isSmall={hasBegun} label="Network" value={NETWORKS[network]} />
        </FigureRow>
      </Panel>
    </>
  );
}
