import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import type { QrScannerProps, ScannerRefusal } from './QrScanner';
import { useFirstSighting } from './useFirstSighting';

const SCAN_INTERVAL_MS = 150;
const cover = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

const refusalByErrorName: Record<string, ScannerRefusal> = {
  NotAllowedError: 'denied',
  NotFoundError: 'no_camera',
};

export function QrScanner({ onCode, onUnavailable, style }: QrScannerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const sighted = useEffectEvent(useFirstSighting(onCode));
  const refuse = useEffectEvent(onUnavailable);

  useEffect(() => {
    const unmount = new AbortController();
    if (videoRef.current) {
      scan(videoRef.current, text => sighted(text), unmount.signal).catch((error: Error) => {
        if (!unmount.signal.aborted) {
          refuse(refusalByErrorName[error.name] ?? 'failed');
        }
      });
    }
    return () => unmount.abort();
  }, []);

  return (
    <View style={style}>
      <video ref={videoRef} muted playsInline aria-hidden style={cover} />
    </View>
  );
}

async function scan(video: HTMLVideoElement, onText: (text: string) => void, signal: AbortSignal) {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment' },
  });
  const releaseCamera = () => stream.getTracks().forEach(track => track.stop());
  // Leaving must turn the camera off even while the first frame is still awaited.
  signal.addEventListener('abort', releaseCamera);
  try {
    signal.throwIfAborted();
    video.srcObject = stream;
    const [{ default: decodeQr }] = await Promise.all([import('jsqr'), video.play()]);
    const canvas = document.createElement('canvas');
    while (!signal.aborted) {
      if (!stream.active) {
        throw new Error('The camera was disconnected.');
      }
      const frame = readFrame(video, canvas);
      const text = frame && decodeQr(frame.data, frame.width, frame.height)?.data;
      if (text) {
        onText(text);
      }
      await new Promise<void>(resolve => setTimeout(resolve, SCAN_INTERVAL_MS));
    }
  } finally {
    releaseCamera();
  }
}

function readFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement) {
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video, 0, 0);
  return context?.getImageData(0, 0, canvas.width, canvas.height);
}
