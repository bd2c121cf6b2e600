import { toCanvas } from 'qrcode';
import { useEffect, useRef } from 'react';

export function QrCode({ payload, label }: { payload: string; label: string }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    void toCanvas(canvasRef.current, payload, { errorCorrectionLevel: 'L', margin: 3, scale: 8 });
  }, [payload]);

  return (
    <div className="qr-code" role="img" aria-label={label}>
      <canvas ref={canvasRef} />
    </div>
  );
}
