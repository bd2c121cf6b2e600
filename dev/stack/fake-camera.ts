import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MAX_CODE_SIZE = 280;
const [BLACK, WHITE, NEUTRAL_CHROMA] = [16, 235, 128];

export const CAMERA_FRAME_SIZE = { width: WIDTH, height: HEIGHT };

/** Returns the luma of each pixel. A null `payload` gives a blank frame. */
function drawQrCode(payload: string | null): Buffer {
  const luma = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (payload !== null) {
    const { size, data } = QRCode.create(payload).modules;
    const scale = Math.floor(MAX_CODE_SIZE / size);
    const left = Math.floor((WIDTH - size * scale) / 2);
    const top = Math.floor((HEIGHT - size * scale) / 2);
    for (let y = 0; y < size * scale; y += 1) {
      for (let x = 0; x < size * scale; x += 1) {
        const isDark = data[Math.floor(y / scale) * size + Math.floor(x / scale)];
        if (isDark) luma[(top + y) * WIDTH + left + x] = BLACK;
      }
    }
  }
  return luma;
}

/** Encodes one YUV 4:2:0 frame, which Chromium repeats. */
function encodeY4mVideo(luma: Buffer): Buffer {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  return Buffer.concat([header, luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

export type FakeCamera = Awaited<ReturnType<typeof createFakeCamera>>;

export async function createFakeCamera(filePath: string) {
  await writeFile(filePath, encodeY4mVideo(drawQrCode(null)));
  // Overwrites the file in place, so that a running capture shows the new frame too.
  const showFrame = (luma: Buffer) => writeFile(filePath, encodeY4mVideo(luma), { flag: 'r+' });
  return {
    launchArguments: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${filePath}`,
    ],
    /** Takes one byte for each pixel of `CAMERA_FRAME_SIZE`. */
    showFrame,
    showQrCode: (payload: string | null) => showFrame(drawQrCode(payload)),
  };
}
