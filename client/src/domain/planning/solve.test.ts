import fc from "fast-check";
import { expect, test } from "vitest";
import { finish } from "../data/job";
import { solve } from "./solve";
import { seededRandom } from "./solver/seededRandom";

/** A messy problem: one-way travel with short cuts, split hours, and ends that differ. */
function problemOf(seed, count, dayCount, hasRules = false) {
  const random = seededRandom(seed);
  const below = limit => Math.floor(random() * limit);
  const sometimes = (share, make) => (random() < share ? make() : undefined);
  const table = () =>
    Array.from({ length: count + 3 }, () =>
      Array.from({ length: count + 3 }, () => below(40)),
    );
  const [minutes, meters] = [table(), table()];
  const span = () => {
    const opens = below(250);
    return [opens, opens + below(90)];
  };
  const days = Array.from({ length: dayCount }, () => ({
    start: sometimes(0.7, () => count + below(3)),
    end: sometimes(0.7, () => count + below(3)),
    from: below(60),
    until: 100 + below(250),
    ...(hasRules && {
      mostBusy: sometimes(0.5, () => 60 + below(150)),
      mostWalked: sometimes(0.5, () => 30 + below(100)),
    }),
  }));
  const visits = Array.from({ length: count }, (_, visit) => ({
    stay: below(50),
    worth: 1 + below(4),
    starts: sometimes(0.7, () =>
      days.map(() => Array.from({ length: below(4) }, span)),
    ),
    ...(hasRules && {
      isRequired: random() < 0.1,
      isFirst: random() < 0.1,
      isLast: random() < 0.1,
      keepsApart: random() < 0.4,
      mustFollow: sometimes(visit > 0 ? 0.15 : 0, () => visit - 1),
    }),
  }));
  return {
    travel: (from, to) => minutes[from][to],
    walked: (from, to) => meters[from][to],
    keepsOrder: hasRules && random() < 0.2,
    visits,
    days,
  };
}

/** A tour's worth and travel, worked out the plain way; nothing if it breaks a rule. */
function judge({ travel, walked, visits, days, keepsOrder }, tour) {
  if (new Set(tour.flat()).size < tour.flat().length) return undefined;
  let [worth, cost] = [0, 0];
  for (const [day, list] of tour.entries()) {
    const { start, end, from, until, mostBusy, mostWalked } = days[day];
    let [here, time, busy, meters] = [start, from, 0, 0];
    const goTo = point => {
      if (here !== undefined && point !== undefined) {
        time += travel(here, point);
        busy += travel(here, point);
        cost += travel(here, point);
        meters += walked(here, point);
      }
      here = point;
    };
    for (const [at, index] of list.entries()) {
      const visit = visits[index];
      const [before, after] = [list[at - 1], list[at + 1]];
      if (
        (visit.isFirst && at > 0) ||
        (visit.isLast && after !== undefined) ||
        (visit.keepsApart && visits[before]?.keepsApart) ||
        (visit.mustFollow ?? before) !== before ||
        (visits[index + 1]?.mustFollow === index && after !== index + 1) ||
        (keepsOrder && before > index)
      )
        return undefined;
      goTo(index);
      const begins = (visit.starts?.[day] ?? [[0, Infinity]])
        .filter(([, latest]) => latest >= time)
        .map(([earliest]) => Math.max(time, earliest));
      time = Math.min(...begins) + visit.stay;
      busy += visit.stay;
      worth += visit.worth + (visit.isRequired ? 1_000 : 0);
    }
    goTo(end);
    const isOver = time > until || busy > mostBusy || meters > mostWalked;
    if (isOver && list.length > 0) return undefined;
  }
  return { worth, cost };
}

function bruteForce(problem) {
  const tour = problem.days.map(() => []);
  let best = judge(problem, tour);
  const placeFrom = visit => {
    if (visit === problem.visits.length) {
      const found = judge(problem, tour);
      const gain =
        found && (found.worth - best.worth || best.cost - found.cost);
      if (gain > 0) best = found;
      return;
    }
    placeFrom(visit + 1);
    for (const list of tour)
      for (let at = 0; at <= list.length; at++) {
        list.splice(at, 0, visit);
        placeFrom(visit + 1);
        list.splice(at, 1);
      }
  };
  placeFrom(0);
  return best;
}

const sized = (least, most, days) => [
  fc.nat(),
  fc.integer({ min: least, max: most }),
  fc.integer({ min: 1, max: days }),
  fc.boolean(),
];

test("small problems get the best tour that brute force finds", () => {
  fc.assert(
    fc.property(...sized(0, 6, 3), (...shape) => {
      const problem = problemOf(...shape);
      expect(judge(problem, finish(solve(problem)))).toEqual(
        bruteForce(problem),
      );
    }),
    { numRuns: 80 },
  );
});

test("large problems get the same tour each time, and it breaks no rule", () => {
  fc.assert(
    fc.property(...sized(13, 80, 6), (...shape) => {
      const problem = { ...problemOf(...shape), effort: 0.05 };
      const tour = finish(solve(problem));
      expect(tour).toHaveLength(problem.days.length);
      expect(judge(problem, tour)).toBeDefined();
      expect(finish(solve(problem))).toEqual(tour);
    }),
    { numRuns: 40 },
  );
});

test("the search comes within 2% of the exact answer", () => {
  let [searched, exact] = [0, 0];
  for (const seed of fc.sample(fc.nat(), 12)) {
    const problem = problemOf(seed, 11, 2);
    exact += judge(problem, finish(solve(problem))).worth;
    // Any evenness takes a problem to the search.
    const tour = finish(solve({ ...problem, evenness: 1e-9 }));
    searched += judge(problem, tour).worth;
  }
  expect(searched).toBeGreaterThan(0.98 * exact);
});

const onALine = (count, rest) => ({
  travel: (from, to) => Math.abs(from - to),
  visits: Array.from({ length: count }, () => ({ stay: 10, worth: 1 })),
  ...rest,
});

test.each([8, 30])("what a day keeps stays in its order, of %i", count => {
  const days = [{ from: 0, until: 999, keeps: [5, 1, 3] }];
  const [list] = finish(solve(onALine(count, { days })));
  expect(list).toHaveLength(count);
  expect(list.filter(visit => days[0].keeps.includes(visit))).toEqual([
    5, 1, 3,
  ]);
});

test("a journey's days run on from each other, evenly loaded", () => {
  const day = { from: 0, until: 200 };
  const tour = finish(
    solve(
      onALine(15, {
        days: [day, day, day],
        journey: { start: 15 },
        evenness: 1,
      }),
    ),
  );
  expect(tour).toEqual([
    [14, 13, 12, 11, 10],
    [9, 8, 7, 6, 5],
    [4, 3, 2, 1, 0],
  ]);
});

test("a visit is begun at a time that it prefers, with no waiting", () => {
  const problem = onALine(6, { days: [{ from: 0, until: 200 }] });
  problem.visits[0].prefers = [[30, 36]];
  problem.cost = () => 0;
  expect(finish(solve(problem))[0].indexOf(0)).toBe(3);
});

test("a long search pauses often", () => {
  expect([...solve(problemOf(1, 150, 3))].length).toBeGreaterThan(200);
});
