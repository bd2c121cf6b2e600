import { z } from 'zod';

/** The build options and version differences of RainMaker firmware that a client can observe. */
export const firmwareSchema = z.object({
  securityVersion: z.literal([0, 1, 2]),
  /** 0 keeps the IV of security 2 constant; 1 increments it after every message. */
  securityPatchVersion: z.literal([0, 1]),
  /** ESP-IDF 4 omits `sec_ver` from `proto-ver`. */
  reportsSecurityVersion: z.boolean(),
  hasPop: z.boolean(),
  /** Takes name and PoP from a flashed `fctry` image. Arduino's examples have them in the sketch. */
  readsFactoryRandom: z.boolean().default(true),
  hasWifiScan: z.boolean(),
  hasProvCtrl: z.boolean(),
  qrFormat: z.enum(['json', 'compact']),
  associationMethod: z.enum(['challenge', 'secret']),
  keyType: z.enum(['ec', 'rsa']),
  wifiAttemptCount: z.int(),
  resetsAfterWifiFailure: z.boolean(),
  maxFailedHandshakeCount: z.int().nullable(),
  provisioningTimeoutMs: z.int().nullable(),
  /** Time from joining Wi-Fi until provisioning stops, if no client reads the status. */
  provisioningStopDelayMs: z.int(),
  /** Basic ingest prefixes published topics with `$aws/rules/<rule>/`. */
  usesBasicIngest: z.boolean(),
  /**
   * Before RainMaker 2.0.0, a bool accepts 1 and 0, a float can print as `nan` or `inf`, and strings
   * are neither escaped nor unescaped.
   */
  hasLenientJson: z.boolean(),
  /** The RainMaker of Arduino 2.x neither applies nor reports the `validity` of a schedule. */
  hasScheduleValidity: z.boolean(),
  /** The RainMaker of Arduino 2.x restarts a finished timer, which it reports as disabled. */
  repeatsTimers: z.boolean(),
  /** Replaces the model's project name, as Arduino's precompiled app descriptor does. */
  projectName: z.string().nullable(),
  /** The sketch applies a write to one of its devices without reporting the new value. */
  omitsWriteReports: z.boolean(),
  /** `mqtt` is topics mode with the download over MQTT. */
  updateMode: z.enum(['topics', 'params', 'mqtt', 'none']).default('topics'),
  hasRollback: z.boolean().default(true),
  checksImageVersion: z.boolean().default(true),
  /** Since RainMaker 1.7.2, a download has three attempts and resumes. */
  retriesDownloads: z.boolean().default(true),
  /** Before RainMaker 1.16.1, an offer just before the reboot overwrites the new image. */
  guardsInstalledImage: z.boolean().default(true),
});
export type Firmware = z.infer<typeof firmwareSchema>;

const ESP_IDF: Firmware = {
  securityVersion: 2,
  securityPatchVersion: 1,
  reportsSecurityVersion: true,
  hasPop: true,
  readsFactoryRandom: true,
  hasWifiScan: true,
  hasProvCtrl: true,
  qrFormat: 'json',
  associationMethod: 'challenge',
  keyType: 'ec',
  wifiAttemptCount: 3,
  resetsAfterWifiFailure: true,
  maxFailedHandshakeCount: 5,
  provisioningTimeoutMs: 30 * 60_000,
  provisioningStopDelayMs: 30_000,
  usesBasicIngest: true,
  hasLenientJson: false,
  hasScheduleValidity: true,
  repeatsTimers: false,
  projectName: null,
  omitsWriteReports: false,
  updateMode: 'topics',
  hasRollback: true,
  checksImageVersion: true,
  retriesDownloads: true,
  guardsInstalledImage: true,
};

const ARDUINO: Firmware = {
  ...ESP_IDF,
  securityVersion: 1,
  securityPatchVersion: 0,
  readsFactoryRandom: false,
  associationMethod: 'secret',
  keyType: 'rsa',
  wifiAttemptCount: 1,
  resetsAfterWifiFailure: false,
  maxFailedHandshakeCount: null,
  provisioningTimeoutMs: null,
  provisioningStopDelayMs: 10_000,
  hasLenientJson: true,
  projectName: 'arduino-lib-builder',
  checksImageVersion: false,
  retriesDownloads: false,
  guardsInstalledImage: false,
};

export const profileNameSchema = z.enum(['esp-idf', 'arduino', 'esp-idf-4']);
export type ProfileName = z.infer<typeof profileNameSchema>;

export const FIRMWARE_PROFILES: Record<ProfileName, Firmware> = {
  'esp-idf': ESP_IDF,
  arduino: ARDUINO,
  'esp-idf-4': {
    ...ARDUINO,
    reportsSecurityVersion: false,
    readsFactoryRandom: true,
    hasProvCtrl: false,
    usesBasicIngest: false,
    hasScheduleValidity: false,
    repeatsTimers: true,
    projectName: null,
  },
};
