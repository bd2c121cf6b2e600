import { permissions } from './provisioning-permissions';

const WIFI_RESET = 'reset its Wi-Fi (usually by holding its button for 4 seconds)';

const errors = {
  bluetooth_off: { title: 'Bluetooth is off', message: 'Turn on Bluetooth, then retry.' },
  permission_denied: {
    title: 'A permission is missing',
    message:
      'Allow Bluetooth in the settings, or location and local network access for a hotspot. Then retry.',
  },
  transport_unavailable: {
    title: "Can't connect from here",
    message: 'Use the phone app, or Chrome or Edge on a computer with Bluetooth.',
  },
  device_not_found: {
    title: 'Device not found',
    message: `Move closer, switch the device off and on, then retry. If it was set up before, ${WIFI_RESET}.`,
  },
  device_selection_cancelled: {
    title: 'No device chosen',
    message:
      "Try again and choose the device in your browser's list. If it isn't listed, switch it off and on.",
  },
  hotspot_join_failed: {
    title: "Couldn't join the hotspot",
    message:
      "Check that the device is on, retry, and let your phone join the device's network. On an iPhone, also allow Local Network access in the settings, or use Bluetooth.",
  },
  connection_timeout: {
    title: "The device didn't answer",
    message: 'Move closer and retry. If that fails, switch the device off and on.',
  },
  connection_lost: {
    title: 'Connection lost',
    message: 'Check that the device is still on, stay close to it and retry.',
  },
  pop_required: {
    title: 'Code needed',
    message: 'Enter the proof-of-possession code from the label of the device, then retry.',
  },
  handshake_failed: {
    title: "The code wasn't accepted",
    message:
      'Check the code and retry, even if it looks right. After five attempts, restart the device.',
  },
  unsupported_device: {
    title: "This device isn't supported",
    message: 'Check that it is a Wi-Fi device with ESP RainMaker firmware.',
  },
  invalid_response: {
    title: 'Unexpected reply from the device',
    message: 'Switch the device off and on, then retry.',
  },
  claim_declined: {
    title: "The device wasn't registered",
    message:
      "Nothing on it has changed. Have the server's settings corrected, or retry and register it anyway.",
  },
  claim_failed: {
    title: "Registration didn't finish",
    message: 'Switch the device off and on, then retry.',
  },
  claim_requires_server: {
    title: 'Registration needs your server',
    message:
      'A new device gets its certificate from your server. Join a network that reaches it and retry, using the QR code or Bluetooth if you can.',
  },
  wifi_authentication_failed: {
    title: 'Wrong password',
    message: 'Check the Wi-Fi password, including capital letters, and try again.',
  },
  wifi_network_not_found: {
    title: 'Network not found',
    message: 'Check the name, that it is a 2.4 GHz network, and that the device is in its range.',
  },
  wifi_timeout: {
    title: "The device couldn't join Wi-Fi",
    message: 'Move it closer to the router, check that the router admits new devices, then retry.',
  },
  wifi_reset_required: {
    title: 'The device needs a Wi-Fi reset',
    message: `It keeps the network details that failed. To enter new ones, ${WIFI_RESET}, then start over.`,
  },
  wifi_result_unknown: {
    title: 'The device may need a Wi-Fi reset',
    message: `It stopped answering while it was joining Wi-Fi. Check that it is on. If setup doesn't continue, ${WIFI_RESET}, then retry.`,
  },
  wifi_selection_skipped: { title: 'Skipped', message: 'Retry to choose a network for it.' },
  challenge_requires_server: {
    title: 'This device needs your server',
    message: "It can't be set up offline. Join a network that reaches your server, then retry.",
  },
  association_conflict: {
    title: 'This device belongs to another account',
    message:
      "Factory-reset it while it is online, or ask its owner to remove it or the server's operator to release it. Then start over.",
  },
  association_timeout: {
    title: "The device didn't reach your server",
    message:
      'It joined Wi-Fi. Check that this network has internet access or reaches your server, then retry.',
  },
  association_expired: {
    title: 'Setup took too long',
    message: `To add the device, ${WIFI_RESET}, then start over.`,
  },
  server_mismatch: {
    title: 'This board is set up for another server',
    message:
      "A reset won't change that. Give it credentials for your server over USB, as the firmware guide describes, then start over.",
  },
  server_rejected: {
    title: 'The server refused the request',
    message: "Retry in a moment. If it happens again, ask the server's operator.",
  },
  unexpected_error: {
    title: "Setup didn't finish",
    message: 'Something went wrong. Retry, or switch the device off and on and start over.',
  },
} as const;

export const provisioning = {
  title: 'Add device',
  stepCount: 'Step {{stepNumber}} of {{stepCount}}',
  connect: 'Connect',
  startOver: 'Start over',
  room: 'Room (optional)',
  existingRooms: 'Your rooms',
  errors,
  permissions,
  scan: {
    title: 'Scan the QR code',
    message: 'Look for it on the device, on its box or in the quick start guide.',
    manual: "I don't have a QR code",
    several: 'Add several',
    invalidCode: 'Not a device provisioning code',
    repeatedCode: 'You already scanned {{deviceName}}.',
    useAgain: 'Set it up again',
  },
  paste: {
    title: 'Paste a code',
    label: 'QR code text',
    hint: 'The text inside the QR code, or the link that the board prints in its log.',
  },
  manual: {
    title: 'Find your device',
    message: 'Plug it in and choose how it connects.',
    transport: 'Connection',
    ble: 'Bluetooth',
    softap: 'Wi-Fi hotspot',
  },
  search: {
    prefix: 'Name starts with',
    action: 'Search',
    results: 'Nearby devices',
    chooserHint: 'Your browser lists the nearby devices when you search.',
    empty: {
      title: 'No devices found',
      message: `Check the name, and switch the device off and on. If it was set up before, ${WIFI_RESET}.`,
    },
  },
  hotspot: {
    openSettings: 'Open Wi-Fi settings',
    settingsStep: 'Open the Wi-Fi list in your system settings',
    joinStep: "Join the device's hotspot",
    joinHint: 'Its name usually starts with PROV_. Stay connected although it has no internet.',
    returnStep: 'Come back here and continue',
    name: 'Hotspot name (optional)',
    nameHint: 'Enter the name instead, and the app joins the hotspot for you.',
    unnamedDevice: 'your device',
  },
  chooser: {
    title: 'Connect to {{deviceName}}',
    message: 'Your browser asks before it uses Bluetooth. Choose the device in its list.',
  },
  pop: {
    title: 'Enter the device code',
    message:
      "The code proves that {{deviceName}} is yours. Look for it on the label or in the board's log.",
    label: 'Proof-of-possession code',
    required: 'Enter the code',
  },
  claim: {
    title: 'Register with this server?',
    message:
      '{{deviceName}} will connect only to {{mqttHost}}, and undoing that takes a USB cable. With standard firmware it will stay offline, because:',
    advice: 'Continue only if its firmware was built for this server.',
    confirm: 'Register anyway',
    problems: {
      port_not_443: {
        title: 'The server uses port {{mqttPort}}',
        message: 'Standard firmware connects only to port 443.',
      },
      certificate_not_trusted: {
        title: "The server's certificate is private",
        message: "Standard firmware trusts only public authorities, such as Let's Encrypt.",
      },
      certificate_host_mismatch: {
        title: "The certificate isn't for {{mqttHost}}",
        message: 'Devices refuse a certificate that was issued for another name.',
      },
      host_is_loopback: {
        title: '{{mqttHost}} works only on the server itself',
        message: 'Devices need an address that they can reach over the network.',
      },
    },
  },
  wifi: {
    title: 'Choose a network',
    manualTitle: 'Enter your network',
    message: 'Your device works with 2.4\u00A0GHz Wi\u2011Fi.',
    foundBy: 'Found by {{deviceName}}',
    networks: 'Wi-Fi networks',
    rescan: 'Rescan',
    other: 'Join other network',
    ssid: 'Network name',
    password: 'Wi-Fi password',
    errors: {
      ssidRequired: 'Enter the network name',
      ssidTooLong: 'This network name is too long',
      passwordRequired: 'Enter the Wi-Fi password',
      passwordTooLong: 'This password is too long',
    },
    openHint: 'Leave empty for an open network.',
    outerSpace: 'This starts or ends with a space, which will be sent too.',
    remember: 'Remember on this phone',
    rememberHint: 'Kept in secure storage until you sign out.',
    rememberFailed: "Couldn't update the Wi-Fi password saved on this phone",
    networkLabel: '{{ssid}}, {{security}}, signal {{barCount}} of {{maxBarCount}}',
    security: { open: 'Open', password: 'Secured', enterprise: 'Not supported' },
    empty: {
      title: 'No networks found',
      message: 'Check that your router has 2.4 GHz switched on and is in range, then rescan.',
    },
  },
  progress: {
    connectionTitle: 'Connecting to your device',
    connectionMessage: 'Stay close to {{deviceName}}.',
    setupTitle: 'Setting up your device',
    setupMessage: 'Keep it plugged in and stay close by.',
    waitingForServer: 'Setup continues as soon as your server can be reached.',
    leaveHotspot: "If your phone is still on the device's hotspot, switch back to your own Wi-Fi.",
    status: { done: 'Done', active: 'In progress', failed: 'Failed' },
  },
  steps: {
    connecting: 'Connecting',
    secured: 'Session secured',
    scanning: 'Fetching networks',
    sending: 'Sending credentials',
    applying: 'Device joining Wi-Fi',
    associating: 'Associating to account',
    confirming: 'Confirming online',
  },
  success: {
    title: 'Success',
    online: 'Your device is online and ready.',
    offline: 'Device added; waiting for it to come online',
    name: 'Name (optional)',
    saveFailed: "Couldn't save the name and room",
    open: 'Open device',
    addAnother: 'Add another',
    results: 'Devices so far',
    added: 'Added',
  },
} as const;
