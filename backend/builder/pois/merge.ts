import type { PoiType } from '@core/pack/poi';
import type { Candidate } from './candidate';
import { nameSkeleton } from './names';
import { indexByPlace } from './nearby';

/** How close two points must be to be one: with like names, with a name missing, and regardless. */
const SAME_WITHIN_M: Record<PoiType, [alike: number, nameless: number, always: number]> = {
  teahouse: [100, 20, 3],
  water: [150, 30, 10],
  pass: [1500, 300, 150],
  village: [1200, 150, 120],
  checkpoint: [150, 100, 60],
  health: [200, 60, 20],
  helipad: [40, 40, 40],
};
/** Hairpins cross one stream again and again, and routes share their crossings. */
const SAME_STREAM_M = 150;

function areOne(kept: Candidate, other: Candidate, metres: number): boolean {
  if (kept.type !== other.type || kept.waterKind !== other.waterKind) return false;
  if (kept.waterKind === 'stream') return metres <= SAME_STREAM_M;
  const [alike, nameless, always] = SAME_WITHIN_M[kept.type];
  if (metres <= always) return true;
  const [keptName, otherName] = [nameSkeleton(kept.name), nameSkeleton(other.name)];
  // Two nameless lodges side by side are two lodges.
  if (!keptName && !otherName && kept.type === 'teahouse') return metres <= nameless / 2;
  if (!keptName || !otherName) return metres <= nameless;
  if (keptName === otherName) return metres <= alike;
  // The map's "High Camp" is the day plan's "Thorong High Camp".
  return Boolean(kept.isOvernight) && keptName.endsWith(otherName) && metres <= alike / 3;
}

/** Merges what is mapped twice. Named points go first; otherwise the earlier one is kept. */
export function mergeTwins(candidates: Candidate[]): Candidate[] {
  const ordered = [
    ...candidates.filter(({ name }) => name),
    ...candidates.filter(({ name }) => !name),
  ].map((candidate) => ({ ...candidate }));
  const near = indexByPlace(ordered, ({ at }) => at);
  const kept = new Set<Candidate>();
  for (const candidate of ordered) {
    const twin = near(candidate.at, SAME_WITHIN_M[candidate.type][0]).find(
      ({ item, metres }) => kept.has(item) && areOne(item, candidate, metres),
    )?.item;
    if (!twin) {
      kept.add(candidate);
      continue;
    }
    twin.nameDevanagari ??= candidate.nameDevanagari;
    twin.taggedM ??= candidate.taggedM;
    twin.publishedM ??= candidate.publishedM;
  }
  return [...kept];
}
