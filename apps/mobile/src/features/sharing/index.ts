export { NodeSharingScreen } from './node/node-sharing-screen';
export { NodePickerScreen } from './picker/node-picker-screen';
export { ShareDevicesRow } from './picker/share-devices-row';
export { ShareDevicesScreen } from './picker/share-devices-screen';
export { useNodeSelection } from './picker/use-node-selection';
export { InvitationCard } from './requests/invitation-card';
export { SharingRequestsScreen } from './requests/sharing-requests-screen';
export { formatNameList, formatShareTerms, listDeviceNames } from './share-format';
