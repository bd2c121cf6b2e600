import type { ImageOptions } from './application-image';

interface SampleImage extends ImageOptions {
  fileName: string;
  description: string;
}

/** The images that the simulator's page offers. They are built on request. */
export const SAMPLE_IMAGES: SampleImage[] = [
  {
    fileName: 'led_light-1.1.bin',
    description: 'Works on ESP-IDF lights',
    projectName: 'led_light',
    version: '1.1',
  },
  {
    fileName: 'led_light-1.2-bad.bin',
    description: 'Crashes at boot, so the light rolls back',
    projectName: 'led_light',
    version: '1.2',
    defect: 'crash',
  },
  {
    fileName: 'sketch.ino.bin',
    description: 'Works on any Arduino board',
    projectName: 'arduino-lib-builder',
    version: '1.0',
  },
];
