// Camera shake drops a code for a few frames, which must not count as a new scan.
const OUT_OF_VIEW_MS = 2500;

export interface ScanDeduplicator {
  /** Records a detection of `code`; returns false if it is handled and has stayed in view. */
  recordDetection(code: string, nowMs: number): boolean;
  markHandled(code: string): void;
  /** Call when the camera restarts, so that its downtime does not count as out of view. */
  restartTimers(nowMs: number): void;
}

/** Reduces the camera's per-frame detections to one result per code in view. */
export function createScanDeduplicator(): ScanDeduplicator {
  const lastDetectedMs = new Map<string, number>();
  const handledCodes = new Set<string>();
  return {
    recordDetection(code, nowMs) {
      if (nowMs - (lastDetectedMs.get(code) ?? nowMs) > OUT_OF_VIEW_MS) {
        handledCodes.delete(code);
      }
      lastDetectedMs.set(code, nowMs);
      return !handledCodes.has(code);
    },
    markHandled(code) {
      handledCodes.add(code);
    },
    restartTimers(nowMs) {
      handledCodes.forEach(code => lastDetectedMs.set(code, nowMs));
    },
  };
}
