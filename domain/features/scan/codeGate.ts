// A shaky hand loses the code for a few frames, which is not a new showing.
const OUT_OF_VIEW_MS = 2500;

export interface CodeGate {
  /** Notes a sighting, and says whether this showing of the code is still unanswered. */
  isNew(code: string, nowMs: number): boolean;
  markAnswered(code: string): void;
}

/** A camera reports a code with every frame. This makes one result of each showing. */
export function createCodeGate(): CodeGate {
  const lastSeenMs = new Map<string, number>();
  const answered = new Set<string>();
  return {
    isNew(code, nowMs) {
      if (nowMs - (lastSeenMs.get(code) ?? nowMs) > OUT_OF_VIEW_MS) {
        answered.delete(code);
      }
      lastSeenMs.set(code, nowMs);
      return !answered.has(code);
    },
    markAnswered: code => answered.add(code),
  };
}
