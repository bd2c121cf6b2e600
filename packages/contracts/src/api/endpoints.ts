import { accountEndpoints } from './account';
import { activityEndpoints } from './activity';
import { adminActionEndpoints } from './admin-actions';
import { adminFleetEndpoints } from './admin-fleet';
import { adminServerEndpoints } from './admin-server';
import { adminUserEndpoints } from './admin-users';
import { apiTokenEndpoints } from './api-tokens';
import { associationEndpoints } from './associations';
import { authEndpoints } from './auth';
import { channelEndpoints } from './channels';
import { claimEndpoints } from './claims';
import { firmwareImageEndpoints } from './firmware-images';
import { firmwareUpdateEndpoints } from './firmware-updates';
import { historyEndpoints } from './history';
import { invitationEndpoints } from './invitations';
import { memberEndpoints } from './members';
import { nodeEndpoints } from './nodes';
import { notificationEndpoints } from './notifications';
import { preferenceEndpoints } from './preferences';
import { rolloutEndpoints } from './rollouts';
import { ruleEndpoints } from './rules';
import { sceneEndpoints } from './scenes';
import { serverInfoEndpoints } from './server-info';
import { sharingEndpoints } from './sharing';
import { timedWriteEndpoints } from './timed-writes';
import { writeEndpoints } from './writes';

export const endpoints = {
  ...serverInfoEndpoints,
  ...authEndpoints,
  ...accountEndpoints,
  ...apiTokenEndpoints,
  ...preferenceEndpoints,
  ...claimEndpoints,
  ...associationEndpoints,
  ...nodeEndpoints,
  ...writeEndpoints,
  ...sceneEndpoints,
  ...ruleEndpoints,
  ...timedWriteEndpoints,
  ...historyEndpoints,
  ...sharingEndpoints,
  ...invitationEndpoints,
  ...memberEndpoints,
  ...notificationEndpoints,
  ...channelEndpoints,
  ...activityEndpoints,
  ...firmwareUpdateEndpoints,
  ...firmwareImageEndpoints,
  ...rolloutEndpoints,
  ...adminServerEndpoints,
  ...adminFleetEndpoints,
  ...adminUserEndpoints,
  ...adminActionEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
