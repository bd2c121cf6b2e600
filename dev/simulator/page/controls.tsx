import { mdiCheck, mdiContentCopy } from '@mdi/js';
import { toCanvas } from 'qrcode';
import { useEffect, useRef, useState } from 'react';

const COPY_CONFIRMATION_MS = 1500;

export function Icon({ path }: { path: string }) {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <button
      className="toggle"
      type="button"
      role="switch"
      aria-checked={isOn}
      onClick={() => onChange(!isOn)}
    >
      {label}
    </button>
  );
}

/** A browser has no clipboard API on an insecure origin; there the text can only be selected. */
export function CopyButton({
  label,
  text,
  isIconOnly,
}: {
  label: string;
  text: string;
  isIconOnly?: boolean;
}) {
  const [isCopied, setIsCopied] = useState(false);
  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), COPY_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  if (!isSecureContext) return null;
  return (
    <button
      className={isIconOnly ? 'icon-button' : 'button tonal'}
      type="button"
      aria-label={label}
      onClick={() => void navigator.clipboard.writeText(text).then(() => setIsCopied(true))}
    >
      <Icon path={isCopied ? mdiCheck : mdiContentCopy} />
      {!isIconOnly && label}
    </button>
  );
}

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
