import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import autorenew from '@iconify-icons/mdi/autorenew';
import fire from '@iconify-icons/mdi/fire';
import garageOpen from '@iconify-icons/mdi/garage-open';
import lockAlert from '@iconify-icons/mdi/lock-alert';
import lockOpenVariant from '@iconify-icons/mdi/lock-open-variant';
import lockQuestion from '@iconify-icons/mdi/lock-question';
import snowflake from '@iconify-icons/mdi/snowflake';

/** The states and modes of locks, covers and thermostats. */
export const STATE_ICONS = {
  'arrow-down': arrowDown,
  'arrow-up': arrowUp,
  autorenew,
  fire,
  'garage-open': garageOpen,
  'lock-alert': lockAlert,
  'lock-open-variant': lockOpenVariant,
  'lock-question': lockQuestion,
  snowflake,
};
