type PairCost = (a: number, choiceA: number, b: number, choiceB: number) => number;

const TRIES_PER_ITEM = 5000;
/** The worsening that is commonly accepted at first. It falls to nothing by the end. */
const FIRST_HEAT = 0.4;

/** Park and Miller's generator, so that the same costs always give the same choices. */
function seededShares(): () => number {
  let state = 1;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/**
 * One choice for each item, with a low sum of the choices' own costs and of each pair's.
 * Found by simulated annealing, so it is good and not always the best.
 */
export function cheapestChoices(ownCosts: number[][], pairCost: PairCost): number[] {
  const choices = ownCosts.map(() => 0);
  // For each choice, the other items' choices that it costs something to combine with.
  const rivals = ownCosts.map((costs) =>
    costs.map((): [item: number, choice: number, cost: number][] => []),
  );
  ownCosts.forEach((costsA, a) => {
    for (let b = 0; b < a; b++) {
      for (let choiceA = 0; choiceA < costsA.length; choiceA++) {
        for (let choiceB = 0; choiceB < ownCosts[b]!.length; choiceB++) {
          const cost = pairCost(a, choiceA, b, choiceB);
          if (cost === 0) continue;
          rivals[a]![choiceA]!.push([b, choiceB, cost]);
          rivals[b]![choiceB]!.push([a, choiceA, cost]);
        }
      }
    }
  });

  /** What each choice would cost, given the other items' present choices. */
  const costsNow = ownCosts.map((costs) => [...costs]);
  function count(item: number, sign: 1 | -1): void {
    for (const [other, choice, cost] of rivals[item]![choices[item]!]!)
      costsNow[other]![choice]! += sign * cost;
  }
  choices.forEach((_, item) => count(item, 1));

  const share = seededShares();
  const tries = TRIES_PER_ITEM * choices.length;
  for (let tried = 0; tried < tries; tried++) {
    const item = tried % choices.length;
    const costs = costsNow[item]!;
    const choice = Math.floor(share() * costs.length);
    const allowed = -Math.log(share()) * FIRST_HEAT * (1 - tried / tries) ** 2;
    if (costs[choice]! - costs[choices[item]!]! > allowed) continue;
    count(item, -1);
    choices[item] = choice;
    count(item, 1);
  }
  return choices;
}
