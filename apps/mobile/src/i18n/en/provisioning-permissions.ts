export const permissions = {
  allow: 'Allow access',
  openSettings: 'Open settings',
  allowInSettings: 'Allow it in the settings.',
  allowInBrowser: "Allow it in your browser's settings for this site.",
  camera: {
    denied: 'Camera access is needed',
    blocked: 'Camera access is blocked',
    purpose: 'The camera is used only to read the QR code on your device.',
    alternative: 'You can also paste the code or add the device without it.',
    unsupported: {
      title: 'No camera found',
      message: "Paste the text of the device's QR code, or add the device without it.",
    },
  },
  ble: {
    denied: 'Bluetooth access is needed',
    blocked: 'Bluetooth access is blocked',
    purpose:
      'Bluetooth is used to find your device and set it up. Older Android phones ask for location instead.',
    alternative: 'A device with its own hotspot can be added without it.',
    unsupported: {
      title: "Bluetooth isn't available here",
      message: 'Use the phone app, or Chrome or Edge on a computer with Bluetooth.',
    },
  },
  softap: {
    denied: 'Location access is needed',
    blocked: 'Location access is blocked',
    purpose:
      "Your phone requires access to location and nearby devices before an app can recognise a device's hotspot.",
    alternative: 'A Bluetooth device can be added without it.',
    unsupported: {
      title: "Hotspot setup isn't available here",
      message: 'Use the phone app for a hotspot device. A browser can add only Bluetooth devices.',
    },
  },
  insecureOrigin: {
    title: "This page isn't secure",
    message:
      "Browsers allow the camera and Bluetooth only over HTTPS. Open your server's https:// address. If it has none, whoever runs it can set HTTPS_PORT, also without a domain name.",
  },
  bluetoothOff: { title: 'Bluetooth is off', message: 'Turn on Bluetooth to find your device.' },
  wifiOff: { title: 'Wi-Fi is off', message: "Turn on Wi-Fi to join the device's hotspot." },
  locationOff: {
    title: 'Location is off',
    message: 'Turn on location, which your phone requires to find nearby devices.',
  },
  preciseLocationOff: {
    title: 'Precise Location is off',
    message:
      "Turn on Precise Location for this app, which your phone requires to recognise a device's hotspot.",
  },
} as const;
