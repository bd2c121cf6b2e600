import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CameraPreviewProps } from './camera-preview';

declare global {
  // From the Image Capture specification, which TypeScript's DOM types omit.
  interface MediaTrackConstraintSet {
    focusMode?: string;
    torch?: boolean;
  }
}

const SCAN_INTERVAL_MS = 200;
/** The default of 640×480 does not resolve a small label at a distance that a phone can focus on. */
const VIDEO_CONSTRAINTS = { facingMode: 'environment', width: 1920, height: 1080 };

/** Opens the camera until `signal` aborts, which may happen before the camera has started. */
async function openCamera(signal: AbortSignal): Promise<MediaStream> {
  const stream = await navigator.mediaDevices.getUserMedia({ video: VIDEO_CONSTRAINTS });
  const stopTracks = () => stream.getTracks().forEach((track) => track.stop());
  if (signal.aborted) stopTracks();
  signal.throwIfAborted();
  signal.addEventListener('abort', stopTracks);
  return stream;
}

async function scanFrames(
  video: HTMLVideoElement,
  onScan: (text: string) => void,
  signal: AbortSignal,
) {
  const { createQrDetector } = await import('./qr-decoder');
  const detector = createQrDetector();
  while (!signal.aborted) {
    const codes = video.readyState < video.HAVE_CURRENT_DATA ? [] : await detector.detect(video);
    signal.throwIfAborted();
    for (const { rawValue } of codes) onScan(rawValue);
    await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
  }
}

/**
 * Uses the browser's API, because expo-camera disables autofocus, offers no resolution, and leaves
 * a camera on that starts after the view is unmounted.
 */
export function CameraPreview({ isTorchOn, onScan, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (video === null) return;
    const lifetime = new AbortController();
    openCamera(lifetime.signal)
      .then((stream) => {
        video.srcObject = stream;
        setTrack(stream.getVideoTracks()[0]);
        return scanFrames(video, (text) => reportScan(text), lifetime.signal);
      })
      .catch(() => {
        if (!lifetime.signal.aborted) reportError();
      });
    return () => lifetime.abort();
  }, []);

  useEffect(() => {
    const advanced = [{ focusMode: 'continuous' }, { torch: isTorchOn }];
    // A camera without autofocus or a torch may reject them, and can still scan.
    track?.applyConstraints({ advanced }).catch(() => undefined);
  }, [track, isTorchOn]);

  const isMirrored = track?.getSettings().facingMode !== 'environment';
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
