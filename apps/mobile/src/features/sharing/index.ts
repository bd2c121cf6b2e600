export { NodeSharingScreen } from './node/node-sharing-screen';
export { ShareDevicesRow } from './picker/share-devices-row';
export { ShareDevicesScreen } from './picker/share-devices-screen';
export { SharingRequestsScreen } from './requests/sharing-requests-screen';
export { formatShareTerms } from './share-format';
