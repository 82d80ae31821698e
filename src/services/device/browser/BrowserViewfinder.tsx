import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type {CameraProblem, ViewfinderProps} from '../device.types';

const BACK_CAMERA: MediaStreamConstraints = {
  video: {facingMode: 'environment', width: 1280, height: 720},
};
const PAUSE_BETWEEN_FRAMES_MS = 150;

const PROBLEMS: Record<string, CameraProblem> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
};

const FILLING: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

interface Watchers {
  onLive(track: MediaStreamTrack): void;
  onCodes(codes: string[]): void;
}

/** Plays the camera in `video` and reads its frames, until the signal ends it. */
async function runCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  {onLive, onCodes}: Watchers,
): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
  const release = (): void => stream.getTracks().forEach(track => track.stop());
  signal.addEventListener('abort', release);
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    await video.play();
    const readFrame = await (await import('./qrReader')).loadQrReader();
    signal.throwIfAborted();
    stream.getVideoTracks().forEach(onLive);
    while (!signal.aborted) {
      onCodes(await readFrame(video));
      await new Promise(wake => setTimeout(wake, PAUSE_BETWEEN_FRAMES_MS));
    }
  } finally {
    release();
  }
}

function hasTorch(track: MediaStreamTrack): boolean {
  return 'torch' in track.getSettings();
}

export function BrowserViewfinder({
  active,
  torch,
  onCodes,
  onState,
}: ViewfinderProps): ReactElement {
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const tellCodes = useEffectEvent(onCodes);

  useEffect(() => {
    if (!video || !active) {
      return undefined;
    }
    const running = new AbortController();
    runCamera(video, running.signal, {
      onCodes: codes => tellCodes(codes),
      onLive(live) {
        setTrack(live);
        onState({status: 'live', hasTorch: hasTorch(live)});
      },
    }).catch(({name}: Error) => {
      if (!running.signal.aborted) {
        onState({status: PROBLEMS[name] ?? 'failed'});
      }
    });
    return () => running.abort();
  }, [video, active, onState]);

  useEffect(() => {
    if (track?.readyState === 'live' && hasTorch(track)) {
      track
        .applyConstraints({advanced: [{torch} as MediaTrackConstraintSet]})
        .catch(() => onState({status: 'live', hasTorch: false}));
    }
  }, [track, torch, onState]);

  return <video ref={setVideo} aria-hidden muted playsInline style={FILLING} />;
}
