import {
  type Circumstances,
  type Fault,
  type FaultCode,
  type Step,
  sizeBand,
  withoutWords,
} from "./faults";

export interface Diagnostics {
  /** Resolves once the report has left or been dropped. Nothing need wait. */
  capture(
    error: unknown,
    code: FaultCode,
    circumstances?: Partial<Circumstances>,
  ): Promise<void>;
  setUser(id: string | null): void;
  setPlaceCount(count: number): void;
  /** It starts off. While off, it keeps nothing and sends nothing. */
  setEnabled(isOn: boolean): void;
  note(step: Step): void;
  /** Runs an action, and notes its name. */
  track<Outcome>(name: string, run: () => Outcome): Outcome;
  /** The newest action that was running at or after this `performance.now()`. */
  actionSince(time: number): string | undefined;
  /** Tells of each new trail, and with undefined that diagnostics went off. */
  onTrail(listener: (trail: readonly Step[] | undefined) => void): void;
}

export interface Outlet {
  open(): void;
  send(error: Error, fault: Fault): Promise<void>;
}

/** All that is gathered between turning diagnostics on and turning them off. */
interface Gathered {
  trail: readonly Step[];
  actions: { name: string; endedAt: number }[];
  repeats: Map<string, number>;
  reportCount: number;
}

const TRAIL_LENGTH = 20;
const MOST_REPEATS = 3;
const MOST_REPORTS = 30;

/** An action stands once for each screen, so that repeats cannot push the screens out. */
function withStep(trail: readonly Step[], step: Step) {
  const screenAt = trail.map(each => each.category).lastIndexOf("screen");
  return [
    ...trail.filter(
      ({ message }, at) => at <= screenAt || message !== step.message,
    ),
    step,
  ].slice(-TRAIL_LENGTH);
}

/** The rules that hold for every outlet: consent, the cap and the trail. */
export function createDiagnostics(outlet: Outlet): Diagnostics {
  let userId: string | null = null;
  let places: string | undefined;
  let gathered: Gathered | undefined;
  let tellTrail: Parameters<Diagnostics["onTrail"]>[0] | undefined;

  function note(step: Step) {
    if (!gathered || gathered.trail.at(-1)?.message === step.message) return;
    gathered.trail = withStep(gathered.trail, step);
    tellTrail?.(gathered.trail);
  }

  return {
    note,
    setUser(id) {
      userId = id;
    },
    setPlaceCount(count) {
      places = sizeBand(count);
    },
    setEnabled(isOn) {
      if (isOn === (gathered !== undefined)) return;
      gathered = isOn
        ? { trail: [], actions: [], repeats: new Map(), reportCount: 0 }
        : undefined;
      if (isOn) outlet.open();
      tellTrail?.(gathered?.trail);
    },
    onTrail(listener) {
      tellTrail = listener;
    },
    track(name, run) {
      if (!gathered) return run();
      note({ category: "action", message: name });
      const action = { name, endedAt: Number.POSITIVE_INFINITY };
      gathered.actions = [action, ...gathered.actions].slice(0, TRAIL_LENGTH);
      const end = () => {
        action.endedAt = performance.now();
      };
      let outcome: ReturnType<typeof run> | undefined;
      try {
        outcome = run();
        // The caller gets the chained promise, so a rejection is still unhandled.
        return outcome instanceof Promise
          ? (outcome.finally(end) as typeof outcome)
          : outcome;
      } finally {
        if (!(outcome instanceof Promise)) end();
      }
    },
    actionSince: time =>
      gathered?.actions.find(({ endedAt }) => endedAt >= time)?.name,
    async capture(thrown, code, circumstances) {
      const own = gathered;
      if (!own) return;
      const error = withoutWords(thrown, code);
      const kind = `${error.stack?.split("\n", 2)} ${circumstances?.action}`;
      const repeats = own.repeats.get(kind) ?? 0;
      if (
        code !== "test" &&
        (repeats >= MOST_REPEATS || own.reportCount >= MOST_REPORTS)
      )
        return;
      own.repeats.set(kind, repeats + 1);
      own.reportCount += 1;
      // A failure to report must not itself be reported.
      await outlet
        .send(error, {
          code,
          userId,
          places,
          trail: own.trail,
          ...circumstances,
          isAllowed: () => gathered === own,
        })
        .catch(() => {});
    },
  };
}

/** Records in memory and sends nothing. */
export function createLocalDiagnostics() {
  const captured: (Fault & { error: Error })[] = [];
  const send: Outlet["send"] = async (error, fault) =>
    void captured.push({ ...fault, error });
  return { ...createDiagnostics({ open() {}, send }), captured };
}
