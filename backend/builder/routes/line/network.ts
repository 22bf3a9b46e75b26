import Flatbush from 'flatbush';
import TinyQueue from 'tinyqueue';
import { extentOf, type LonLat } from '@core/geo/coordinates';
import { metresBetween } from '@core/geo/distance';
import type { OsmLine } from '../../sources/model';
import { boxAround } from './geometry';
import { wayRuleOf, type WayRule } from './wayRules';

/** A group of ways this short that meets no other is a courtyard or a stray stub. */
const SHORTEST_ISLAND_M = 2000;

/** One move along a line: the node reached, and whether it was reached by road. */
export interface Step {
  node: number;
  isRoad: boolean;
}

/** The walkable ways of an extract, joined where they share a node. */
export class TrailNetwork {
  readonly positions: LonLat[] = [];
  // Each node's edges form a linked list, which spares an array for every node.
  private readonly firstEdge: number[] = [];
  private readonly nextEdge: number[] = [];
  private readonly edgeTarget: number[] = [];
  private readonly edgeRule: WayRule[] = [];
  private readonly ways: number[][] = [];
  private readonly wayBoxes: Flatbush | null;

  constructor(lines: readonly OsmLine[]) {
    const nodeOfId = new Map<number, number>();
    for (const { tags, nodeIds, line } of lines) {
      const rule = wayRuleOf(tags);
      if (!rule) continue;
      const nodes = nodeIds.map((id, index) => {
        const known = nodeOfId.get(id);
        if (known !== undefined) return known;
        nodeOfId.set(id, this.positions.length);
        this.firstEdge.push(-1);
        return this.positions.push(line[index]!) - 1;
      });
      for (let index = 1; index < nodes.length; index++) {
        this.link(nodes[index - 1]!, nodes[index]!, rule);
        this.link(nodes[index]!, nodes[index - 1]!, rule);
      }
      this.ways.push(nodes);
    }
    this.wayBoxes = this.ways.length > 0 ? new Flatbush(this.ways.length) : null;
    for (const nodes of this.ways) {
      this.wayBoxes?.add(...extentOf(nodes.map((node) => this.positions[node]!)));
    }
    this.wayBoxes?.finish();
  }

  private link(from: number, to: number, rule: WayRule): void {
    this.nextEdge.push(this.firstEdge[from]!);
    this.edgeRule.push(rule);
    this.firstEdge[from] = this.edgeTarget.push(to) - 1;
  }

  private metresTo(node: number, [lon, lat]: LonLat): number {
    const from = this.positions[node]!;
    return metresBetween(from[0], from[1], lon, lat);
  }

  private leadsAnywhere(start: number): boolean {
    const reached = new Set([start]);
    let metres = 0;
    for (const node of reached) {
      for (let edge = this.firstEdge[node]!; edge >= 0; edge = this.nextEdge[edge]!) {
        const next = this.edgeTarget[edge]!;
        if (reached.has(next)) continue;
        reached.add(next);
        metres += this.metresTo(node, this.positions[next]!);
        if (metres > SHORTEST_ISLAND_M) return true;
      }
    }
    return false;
  }

  /** The closest node within reach, passing over stubs that lead nowhere. */
  nodeNear(at: LonLat, reachM: number): number | undefined {
    return (this.wayBoxes?.search(...boxAround(at, reachM)) ?? [])
      .flatMap((way) => this.ways[way]!)
      .map((node) => ({ node, metres: this.metresTo(node, at) }))
      .filter(({ metres }) => metres <= reachM)
      .sort((a, b) => a.metres - b.metres || a.node - b.node)
      .find(({ node }) => this.leadsAnywhere(node))?.node;
  }

  /** The cheapest steps after `start` up to `goal` (A*), or null if all cost more than the limit. */
  stepsBetween(start: number, goal: number, costLimit: number): Step[] | null {
    const goalAt = this.positions[goal]!;
    const best = new Map([[start, { cost: 0, previous: -1, isRoad: false }]]);
    const open = new TinyQueue([{ node: start, cost: 0, bound: 0 }], (a, b) => a.bound - b.bound);
    for (let entry = open.pop(); entry && entry.bound <= costLimit; entry = open.pop()) {
      const { node } = entry;
      if (node === goal) {
        const steps: Step[] = [];
        for (let at = goal; at !== start; at = best.get(at)!.previous) {
          steps.push({ node: at, isRoad: best.get(at)!.isRoad });
        }
        return steps.reverse();
      }
      if (entry.cost > best.get(node)!.cost) continue;
      for (let edge = this.firstEdge[node]!; edge >= 0; edge = this.nextEdge[edge]!) {
        const next = this.edgeTarget[edge]!;
        const rule = this.edgeRule[edge]!;
        const cost = entry.cost + this.metresTo(node, this.positions[next]!) * rule.cost;
        if (cost >= (best.get(next)?.cost ?? Infinity)) continue;
        best.set(next, { cost, previous: node, isRoad: rule.isRoad });
        open.push({ node: next, cost, bound: cost + this.metresTo(next, goalAt) });
      }
    }
    return null;
  }
}
