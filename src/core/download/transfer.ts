import type { BlockLedger, Claim } from './ledger';
import type { LinkGauge } from './link';
import type { PackHost } from './ports';
import { PackError } from './problem';
import { guarded, impostorIn, refusalIn } from './request';

const MAX_IN_FLIGHT = 4;

interface Transfer {
  host: PackHost;
  ledger: BlockLedger;
  link: LinkGauge;
  signal: AbortSignal;
  /** Called as bytes arrive and as blocks are kept. */
  onProgress(): void;
}

async function fetchClaim(
  { host, ledger, link, signal }: Transfer,
  { start, end }: Claim,
  onReceived: (bytes: number) => void,
): Promise<void> {
  const { url, sizeBytes } = ledger.pack.manifest;
  const sentAtMs = Date.now();
  let receivedBytes = 0;
  const reply = await guarded((exchange) => host.range(url, start, end, exchange), sizeBytes, {
    signal,
    onProgress: (bytes) => {
      if (bytes <= receivedBytes) return;
      if (receivedBytes === 0) link.noteDelay(Date.now() - sentAtMs);
      link.noteBytes(bytes - receivedBytes);
      receivedBytes = bytes;
      onReceived(bytes);
    },
  });
  if (!reply.isWhole && reply.body.length < receivedBytes && !signal.aborted) link.noteLoss();
  const refusal = refusalIn(reply);
  if (refusal) throw new PackError(refusal);

  const isRange = reply.status === 206;
  const dueBytes = isRange ? end - start : sizeBytes;
  link.honoursRange = isRange;
  if (reply.isWhole ? reply.body.length !== dueBytes : reply.body.length > dueBytes) {
    throw new PackError(impostorIn(reply));
  }
  const isSound = await ledger.accept(isRange ? start : 0, reply.body);
  if (!isSound) throw new PackError(impostorIn(reply));
  if (!reply.isWhole) throw new PackError({ kind: 'unreachable' });
}

/**
 * Fetches missing blocks until none is left, the signal aborts or a request fails. Requests
 * overlap just enough to hide the link's delay. It ends only when all of them have.
 */
export function transferBlocks(transfer: Transfer): Promise<void> {
  const { ledger, link, signal, onProgress } = transfer;
  const bytesToCome = new Map<Claim, number>();
  const errors: unknown[] = [];
  link.restart();

  function hasRoom(): boolean {
    if (errors.length > 0 || signal.aborted) return false;
    if (bytesToCome.size === 0) return true;
    const toCome = [...bytesToCome.values()].reduce((sum, bytes) => sum + bytes, 0);
    return link.honoursRange && bytesToCome.size < MAX_IN_FLIGHT && toCome <= link.leadBytes;
  }

  return new Promise((resolve, reject) => {
    function send(claim: Claim): void {
      const length = claim.end - claim.start;
      bytesToCome.set(claim, length);
      void fetchClaim(transfer, claim, (received) => {
        if (received > length) link.honoursRange = false;
        bytesToCome.set(claim, Math.max(0, length - received));
        advance();
      })
        .catch((error: unknown) => errors.push(error))
        .then(() => {
          claim.release();
          bytesToCome.delete(claim);
          advance();
        });
    }

    function advance(): void {
      onProgress();
      while (hasRoom()) {
        const claim = ledger.claim(link.rangeBytes);
        if (!claim) break;
        send(claim);
      }
      if (bytesToCome.size > 0) return;
      if (ledger.isComplete) resolve();
      else reject(errors[0] ?? new PackError({ kind: 'unreachable' }));
    }

    advance();
  });
}
