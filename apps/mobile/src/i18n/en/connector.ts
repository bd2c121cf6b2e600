export const connector = {
  section: 'Other systems',
  title: 'Home Assistant and voice',
  description: 'Also for Apple Home, Google Home and Alexa',
  empty: {
    title: 'Use your devices in other apps',
    message:
      'The connector is a small program for a computer in your home. It shows the devices you choose to Home Assistant, and through Matter to voice assistants.',
  },
  setUp: 'Set up',
  setUpAgain: 'Set up again',
  changeHint:
    'To change the devices, set it up again, give the connector the new token and revoke the old one. Your pairings stay.',
  lastUse: 'Last seen {{timeAgo}}',
  unused: 'Not seen yet',
  adapters: {
    homeAssistant: {
      title: 'Home Assistant',
      requirement: 'Needs its MQTT integration',
      lastStep: 'Find your devices in Home Assistant, under the MQTT integration.',
    },
    matter: {
      title: 'Apple, Google or Alexa',
      requirement: 'Needs a Matter hub. Not certified.',
      lastStep:
        "In your assistant's app, add a Matter device and scan the QR code that the connector prints.",
    },
  },
  form: {
    title: 'Set up the connector',
    adapters: 'Use it for',
    noAdapter: 'Choose at least one',
    access: 'Anyone who can use your MQTT broker or your assistant can control these devices.',
    omittedDoors:
      'Locks and garage doors are left out, because anyone who can use your MQTT broker or your assistant can control these devices.',
    includedDoors:
      'This includes a lock or a garage door. Anyone who can use your MQTT broker or your assistant can control {{names}}.',
    allDoors:
      'Anyone who can use your MQTT broker or your assistant can open every lock and garage door, also those that you add later.',
  },
  steps: {
    title: 'Next steps',
    save: 'Save these lines as connector.env, in the folder of Smart Device Control on a computer in your home.',
    broker: "Replace USER, PASSWORD and HOST with those of Home Assistant's MQTT broker.",
    start: 'In that folder, run “npm run connector”, or “docker compose up connector”.',
  },
} as const;
