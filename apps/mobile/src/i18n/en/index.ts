import { activity } from './activity';
import { admin } from './admin';
import { apiTokens } from './api-tokens';
import { auth } from './auth';
import { automations } from './automations';
import { batch } from './batch';
import { channels } from './channels';
import { common } from './common';
import { connector } from './connector';
import { controls } from './controls';
import { customise } from './customise';
import { devices } from './devices';
import { firmware } from './firmware';
import { history } from './history';
import { home } from './home';
import { maintenance } from './maintenance';
import { nodes } from './nodes';
import { notifications } from './notifications';
import { invitations, people } from './people';
import { provisioning } from './provisioning';
import { rollouts } from './rollouts';
import { rules } from './rules';
import { scenes } from './scenes';
import { schedules } from './schedules';
import { settings } from './settings';
import { sharing } from './sharing';
import { shell } from './shell';

export const en = {
  activity,
  admin,
  apiTokens,
  auth,
  automations,
  batch,
  channels,
  common,
  connector,
  controls,
  customise,
  devices,
  firmware,
  history,
  home,
  invitations,
  maintenance,
  nodes,
  notifications,
  people,
  provisioning,
  rollouts,
  rules,
  scenes,
  schedules,
  settings,
  sharing,
  shell,
};
