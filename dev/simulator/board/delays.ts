/** Estimates for an ESP32 on a home network; they were not measured on hardware. */
export const REALISTIC_DELAYS = {
  bootMs: 1000,
  radioConnectMs: 1200,
  radioExchangeMs: 60,
  handshakeMs: 700,
  certificateRequestMs: 400,
  wifiScanMs: 1600,
  wifiAttemptMs: 2500,
  mqttConnectMs: 3000,
  mqttReconnectMs: 10_000,
  systemActionMs: 2000,
  downloadKibMs: 20,
  updateRebootMs: 10_000,
};

export type BoardDelays = typeof REALISTIC_DELAYS;

export const ZERO_DELAYS: BoardDelays = {
  bootMs: 0,
  radioConnectMs: 0,
  radioExchangeMs: 0,
  handshakeMs: 0,
  certificateRequestMs: 0,
  wifiScanMs: 0,
  wifiAttemptMs: 0,
  mqttConnectMs: 0,
  // With 0, a board that the broker refuses would reconnect in a busy loop.
  mqttReconnectMs: 250,
  systemActionMs: 0,
  downloadKibMs: 0,
  updateRebootMs: 0,
};
