import type { Job } from "@/domain/data/job";

/** The cheapest loop from node 0 through all the others, by Held and Karp. */
export function* exactLoop(costs: readonly number[][]): Job<number[]> {
  const count = costs.length - 1;
  /** By set and node: the least cost from there, through the set, to node 0. */
  const rest = new Float64Array((1 << count) * (count + 1));
  const next = new Uint8Array(rest.length);

  function solve(set: number) {
    const members: number[] = [];
    const onward: number[] = [];
    for (let node = 1; node <= count; node++) {
      const bit = 1 << (node - 1);
      if (!(set & bit)) continue;
      members.push(node);
      onward.push(rest[(set ^ bit) * (count + 1) + node] as number);
    }
    for (let from = 0; from <= count; from++) {
      if (from > 0 && set & (1 << (from - 1))) continue;
      const row = costs[from] as number[];
      let least = set === 0 ? (row[0] as number) : Infinity;
      let best = 0;
      for (let at = 0; at < members.length; at++) {
        const cost =
          (row[members[at] as number] as number) + (onward[at] as number);
        if (cost >= least) continue;
        least = cost;
        best = members[at] as number;
      }
      rest[set * (count + 1) + from] = least;
      next[set * (count + 1) + from] = best;
    }
  }

  for (let set = 0; set < 1 << count; set++) {
    solve(set);
    if (set % 256 === 255) yield;
  }
  const loop: number[] = [];
  for (let set = (1 << count) - 1, node = 0; set > 0; set ^= 1 << (node - 1)) {
    node = next[set * (count + 1) + node] as number;
    loop.push(node);
  }
  return loop;
}
