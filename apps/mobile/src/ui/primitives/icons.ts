import accessPoint from '@iconify-icons/mdi/access-point';
import accessPointOff from '@iconify-icons/mdi/access-point-off';
import account from '@iconify-icons/mdi/account';
import accountArrowRight from '@iconify-icons/mdi/account-arrow-right';
import accountArrowRightOutline from '@iconify-icons/mdi/account-arrow-right-outline';
import accountCheck from '@iconify-icons/mdi/account-check';
import accountClock from '@iconify-icons/mdi/account-clock';
import accountEdit from '@iconify-icons/mdi/account-edit';
import accountMinus from '@iconify-icons/mdi/account-minus';
import accountMultiple from '@iconify-icons/mdi/account-multiple';
import accountMultipleOutline from '@iconify-icons/mdi/account-multiple-outline';
import accountMultiplePlus from '@iconify-icons/mdi/account-multiple-plus';
import accountMultiplePlusOutline from '@iconify-icons/mdi/account-multiple-plus-outline';
import accountPlus from '@iconify-icons/mdi/account-plus';
import accountRemove from '@iconify-icons/mdi/account-remove';
import accountRemoveOutline from '@iconify-icons/mdi/account-remove-outline';
import airConditioner from '@iconify-icons/mdi/air-conditioner';
import alert from '@iconify-icons/mdi/alert';
import alertCircle from '@iconify-icons/mdi/alert-circle';
import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import alertOutline from '@iconify-icons/mdi/alert-outline';
import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowLeft from '@iconify-icons/mdi/arrow-left';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import bellAlertOutline from '@iconify-icons/mdi/bell-alert-outline';
import bellBadgeOutline from '@iconify-icons/mdi/bell-badge-outline';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellOutline from '@iconify-icons/mdi/bell-outline';
import blinds from '@iconify-icons/mdi/blinds';
import bluetooth from '@iconify-icons/mdi/bluetooth';
import bluetoothConnect from '@iconify-icons/mdi/bluetooth-connect';
import bluetoothOff from '@iconify-icons/mdi/bluetooth-off';
import bookOpenVariant from '@iconify-icons/mdi/book-open-variant';
import calendar from '@iconify-icons/mdi/calendar';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import calendarClockOutline from '@iconify-icons/mdi/calendar-clock-outline';
import calendarMonth from '@iconify-icons/mdi/calendar-month';
import calendarOutline from '@iconify-icons/mdi/calendar-outline';
import cameraOffOutline from '@iconify-icons/mdi/camera-off-outline';
import chartLine from '@iconify-icons/mdi/chart-line';
import check from '@iconify-icons/mdi/check';
import checkBold from '@iconify-icons/mdi/check-bold';
import checkCircle from '@iconify-icons/mdi/check-circle';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import checkboxBlankOutline from '@iconify-icons/mdi/checkbox-blank-outline';
import checkboxMarked from '@iconify-icons/mdi/checkbox-marked';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import chip from '@iconify-icons/mdi/chip';
import clockOutline from '@iconify-icons/mdi/clock-outline';
import clockRemoveOutline from '@iconify-icons/mdi/clock-remove-outline';
import close from '@iconify-icons/mdi/close';
import cloudCheckOutline from '@iconify-icons/mdi/cloud-check-outline';
import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import cog from '@iconify-icons/mdi/cog';
import cogOutline from '@iconify-icons/mdi/cog-outline';
import contentPaste from '@iconify-icons/mdi/content-paste';
import creation from '@iconify-icons/mdi/creation';
import creationOutline from '@iconify-icons/mdi/creation-outline';
import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import deleteOutline from '@iconify-icons/mdi/delete-outline';
import devices from '@iconify-icons/mdi/devices';
import door from '@iconify-icons/mdi/door';
import dotsHorizontal from '@iconify-icons/mdi/dots-horizontal';
import dotsVertical from '@iconify-icons/mdi/dots-vertical';
import earth from '@iconify-icons/mdi/earth';
import emailOffOutline from '@iconify-icons/mdi/email-off-outline';
import emailOutline from '@iconify-icons/mdi/email-outline';
import eraser from '@iconify-icons/mdi/eraser';
import exclamationThick from '@iconify-icons/mdi/exclamation-thick';
import exitToApp from '@iconify-icons/mdi/exit-to-app';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import eyeOutline from '@iconify-icons/mdi/eye-outline';
import fan from '@iconify-icons/mdi/fan';
import filterOutline from '@iconify-icons/mdi/filter-outline';
import flashOutline from '@iconify-icons/mdi/flash-outline';
import flashlight from '@iconify-icons/mdi/flashlight';
import flashlightOff from '@iconify-icons/mdi/flashlight-off';
import flaskOutline from '@iconify-icons/mdi/flask-outline';
import formatListBulleted from '@iconify-icons/mdi/format-list-bulleted';
import garage from '@iconify-icons/mdi/garage';
import gauge from '@iconify-icons/mdi/gauge';
import gestureTapHold from '@iconify-icons/mdi/gesture-tap-hold';
import help from '@iconify-icons/mdi/help';
import history from '@iconify-icons/mdi/history';
import home from '@iconify-icons/mdi/home';
import homeAutomation from '@iconify-icons/mdi/home-automation';
import homePlus from '@iconify-icons/mdi/home-plus';
import homeSearch from '@iconify-icons/mdi/home-search';
import hubOutline from '@iconify-icons/mdi/hub-outline';
import informationOutline from '@iconify-icons/mdi/information-outline';
import invertColors from '@iconify-icons/mdi/invert-colors';
import keyOutline from '@iconify-icons/mdi/key-outline';
import keyboardOutline from '@iconify-icons/mdi/keyboard-outline';
import lightbulb from '@iconify-icons/mdi/lightbulb';
import linkVariantOff from '@iconify-icons/mdi/link-variant-off';
import lock from '@iconify-icons/mdi/lock';
import lockOutline from '@iconify-icons/mdi/lock-outline';
import logout from '@iconify-icons/mdi/logout';
import magnify from '@iconify-icons/mdi/magnify';
import mapClockOutline from '@iconify-icons/mdi/map-clock-outline';
import messageBadgeOutline from '@iconify-icons/mdi/message-badge-outline';
import minus from '@iconify-icons/mdi/minus';
import minusBox from '@iconify-icons/mdi/minus-box';
import minusCircleOutline from '@iconify-icons/mdi/minus-circle-outline';
import motionSensor from '@iconify-icons/mdi/motion-sensor';
import movieOpen from '@iconify-icons/mdi/movie-open';
import numeric1CircleOutline from '@iconify-icons/mdi/numeric-1-circle-outline';
import numeric2CircleOutline from '@iconify-icons/mdi/numeric-2-circle-outline';
import numeric3CircleOutline from '@iconify-icons/mdi/numeric-3-circle-outline';
import partyPopper from '@iconify-icons/mdi/party-popper';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import play from '@iconify-icons/mdi/play';
import playCircle from '@iconify-icons/mdi/play-circle';
import playOutline from '@iconify-icons/mdi/play-outline';
import playlistPlus from '@iconify-icons/mdi/playlist-plus';
import plus from '@iconify-icons/mdi/plus';
import power from '@iconify-icons/mdi/power';
import powerPlug from '@iconify-icons/mdi/power-plug';
import qrcode from '@iconify-icons/mdi/qrcode';
import qrcodeScan from '@iconify-icons/mdi/qrcode-scan';
import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import refresh from '@iconify-icons/mdi/refresh';
import restart from '@iconify-icons/mdi/restart';
import serverOutline from '@iconify-icons/mdi/server-outline';
import shareVariant from '@iconify-icons/mdi/share-variant';
import shieldAccount from '@iconify-icons/mdi/shield-account';
import shieldAccountOutline from '@iconify-icons/mdi/shield-account-outline';
import shieldAlert from '@iconify-icons/mdi/shield-alert';
import shieldAlertOutline from '@iconify-icons/mdi/shield-alert-outline';
import shieldCheckOutline from '@iconify-icons/mdi/shield-check-outline';
import shieldKeyOutline from '@iconify-icons/mdi/shield-key-outline';
import shieldLockOutline from '@iconify-icons/mdi/shield-lock-outline';
import silverwareForkKnife from '@iconify-icons/mdi/silverware-fork-knife';
import star from '@iconify-icons/mdi/star';
import starOutline from '@iconify-icons/mdi/star-outline';
import stop from '@iconify-icons/mdi/stop';
import sunThermometer from '@iconify-icons/mdi/sun-thermometer';
import tablet from '@iconify-icons/mdi/tablet';
import thermometer from '@iconify-icons/mdi/thermometer';
import thermostat from '@iconify-icons/mdi/thermostat';
import timerOutline from '@iconify-icons/mdi/timer-outline';
import timerSand from '@iconify-icons/mdi/timer-sand';
import toggleSwitchOutline from '@iconify-icons/mdi/toggle-switch-outline';
import trashCanOutline from '@iconify-icons/mdi/trash-can-outline';
import trayArrowDown from '@iconify-icons/mdi/tray-arrow-down';
import trayArrowUp from '@iconify-icons/mdi/tray-arrow-up';
import tuneVariant from '@iconify-icons/mdi/tune-variant';
import update from '@iconify-icons/mdi/update';
import viewDashboardEditOutline from '@iconify-icons/mdi/view-dashboard-edit-outline';
import viewGrid from '@iconify-icons/mdi/view-grid';
import viewGridOutline from '@iconify-icons/mdi/view-grid-outline';
import walk from '@iconify-icons/mdi/walk';
import waterPercent from '@iconify-icons/mdi/water-percent';
import weatherNight from '@iconify-icons/mdi/weather-night';
import weatherSunsetDown from '@iconify-icons/mdi/weather-sunset-down';
import weatherSunsetUp from '@iconify-icons/mdi/weather-sunset-up';
import webhook from '@iconify-icons/mdi/webhook';
import whiteBalanceSunny from '@iconify-icons/mdi/white-balance-sunny';
import wifi from '@iconify-icons/mdi/wifi';
import wifiCog from '@iconify-icons/mdi/wifi-cog';
import wifiOff from '@iconify-icons/mdi/wifi-off';
import wifiRemove from '@iconify-icons/mdi/wifi-remove';
import { APPLIANCE_ICONS } from './appliance-icons';
import { STATE_ICONS } from './state-icons';

/** Each icon is a module of its own, because Metro does not remove unused exports. */
export const ICONS = {
  ...APPLIANCE_ICONS,
  ...STATE_ICONS,
  'access-point': accessPoint,
  'access-point-off': accessPointOff,
  account,
  'account-arrow-right': accountArrowRight,
  'account-arrow-right-outline': accountArrowRightOutline,
  'account-check': accountCheck,
  'account-clock': accountClock,
  'account-edit': accountEdit,
  'account-minus': accountMinus,
  'account-multiple': accountMultiple,
  'account-multiple-outline': accountMultipleOutline,
  'account-multiple-plus': accountMultiplePlus,
  'account-multiple-plus-outline': accountMultiplePlusOutline,
  'account-plus': accountPlus,
  'account-remove': accountRemove,
  'account-remove-outline': accountRemoveOutline,
  'air-conditioner': airConditioner,
  alert,
  'alert-circle': alertCircle,
  'alert-circle-outline': alertCircleOutline,
  'alert-outline': alertOutline,
  'arrow-down': arrowDown,
  'arrow-left': arrowLeft,
  'arrow-up': arrowUp,
  'bell-alert-outline': bellAlertOutline,
  'bell-badge-outline': bellBadgeOutline,
  'bell-off-outline': bellOffOutline,
  'bell-outline': bellOutline,
  blinds,
  bluetooth,
  'bluetooth-connect': bluetoothConnect,
  'bluetooth-off': bluetoothOff,
  'book-open-variant': bookOpenVariant,
  calendar,
  'calendar-clock': calendarClock,
  'calendar-clock-outline': calendarClockOutline,
  'calendar-month': calendarMonth,
  'calendar-outline': calendarOutline,
  'camera-off-outline': cameraOffOutline,
  'chart-line': chartLine,
  check,
  'check-bold': checkBold,
  'check-circle': checkCircle,
  'check-circle-outline': checkCircleOutline,
  'checkbox-blank-outline': checkboxBlankOutline,
  'checkbox-marked': checkboxMarked,
  'chevron-down': chevronDown,
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  chip,
  'clock-outline': clockOutline,
  'clock-remove-outline': clockRemoveOutline,
  close,
  'cloud-check-outline': cloudCheckOutline,
  'cloud-off-outline': cloudOffOutline,
  cog,
  'cog-outline': cogOutline,
  'content-paste': contentPaste,
  creation,
  'creation-outline': creationOutline,
  'crosshairs-gps': crosshairsGps,
  'delete-outline': deleteOutline,
  devices,
  door,
  'dots-horizontal': dotsHorizontal,
  'dots-vertical': dotsVertical,
  earth,
  'email-off-outline': emailOffOutline,
  'email-outline': emailOutline,
  eraser,
  'exclamation-thick': exclamationThick,
  'exit-to-app': exitToApp,
  'eye-off-outline': eyeOffOutline,
  'eye-outline': eyeOutline,
  fan,
  'filter-outline': filterOutline,
  'flash-outline': flashOutline,
  flashlight,
  'flashlight-off': flashlightOff,
  'flask-outline': flaskOutline,
  'format-list-bulleted': formatListBulleted,
  garage,
  gauge,
  'gesture-tap-hold': gestureTapHold,
  help,
  history,
  home,
  'home-automation': homeAutomation,
  'home-plus': homePlus,
  'home-search': homeSearch,
  'hub-outline': hubOutline,
  'information-outline': informationOutline,
  'invert-colors': invertColors,
  'key-outline': keyOutline,
  'keyboard-outline': keyboardOutline,
  lightbulb,
  'link-variant-off': linkVariantOff,
  lock,
  'lock-outline': lockOutline,
  logout,
  magnify,
  'map-clock-outline': mapClockOutline,
  'message-badge-outline': messageBadgeOutline,
  minus,
  'minus-box': minusBox,
  'minus-circle-outline': minusCircleOutline,
  'motion-sensor': motionSensor,
  'movie-open': movieOpen,
  'numeric-1-circle-outline': numeric1CircleOutline,
  'numeric-2-circle-outline': numeric2CircleOutline,
  'numeric-3-circle-outline': numeric3CircleOutline,
  'party-popper': partyPopper,
  'pencil-outline': pencilOutline,
  play,
  'play-circle': playCircle,
  'play-outline': playOutline,
  'playlist-plus': playlistPlus,
  plus,
  power,
  'power-plug': powerPlug,
  qrcode,
  'qrcode-scan': qrcodeScan,
  'radiobox-blank': radioboxBlank,
  'radiobox-marked': radioboxMarked,
  refresh,
  restart,
  'server-outline': serverOutline,
  'share-variant': shareVariant,
  'shield-account': shieldAccount,
  'shield-account-outline': shieldAccountOutline,
  'shield-alert': shieldAlert,
  'shield-alert-outline': shieldAlertOutline,
  'shield-check-outline': shieldCheckOutline,
  'shield-key-outline': shieldKeyOutline,
  'shield-lock-outline': shieldLockOutline,
  'silverware-fork-knife': silverwareForkKnife,
  star,
  'star-outline': starOutline,
  stop,
  'sun-thermometer': sunThermometer,
  tablet,
  thermometer,
  thermostat,
  'timer-outline': timerOutline,
  'timer-sand': timerSand,
  'toggle-switch-outline': toggleSwitchOutline,
  'trash-can-outline': trashCanOutline,
  'tray-arrow-down': trayArrowDown,
  'tray-arrow-up': trayArrowUp,
  'tune-variant': tuneVariant,
  update,
  'view-dashboard-edit-outline': viewDashboardEditOutline,
  'view-grid': viewGrid,
  'view-grid-outline': viewGridOutline,
  walk,
  'water-percent': waterPercent,
  'weather-night': weatherNight,
  'weather-sunset-down': weatherSunsetDown,
  'weather-sunset-up': weatherSunsetUp,
  webhook,
  'white-balance-sunny': whiteBalanceSunny,
  wifi,
  'wifi-cog': wifiCog,
  'wifi-off': wifiOff,
  'wifi-remove': wifiRemove,
};

export type IconName = keyof typeof ICONS;
