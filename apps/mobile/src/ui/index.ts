export { QrScanner } from './camera/qr-scanner';

export { Gauge } from './feedback/gauge';
export { Notice } from './feedback/notice';
export { OrbitIllustration, Rings } from './feedback/orbit-illustration';
export { ListSkeleton, Skeleton, SkeletonGroup } from './feedback/skeleton';
export { EmptyState, ErrorState } from './feedback/state-views';
export { useAnnouncement } from './feedback/use-announcement';

export {
  formatDate,
  formatDateTime,
  formatTime,
  TIME_FORMAT_OPTIONS,
} from './formatting/date-time';
export { formatDuration } from './formatting/duration';
export { getErrorMessage } from './formatting/error-message';
export { useTimeAgo, useTimeUntil } from './formatting/relative-time';
export { matchesSearchQuery } from './formatting/search-query';

export { Chip } from './inputs/chip';
export { DateTimeField } from './inputs/date-time-field';
export { Form, SubmitButton, UsernameHint } from './inputs/form';
export { FormFields } from './inputs/form-fields';
export { FormTextField } from './inputs/form-text-field';
export { HoldButton } from './inputs/hold-button';
export { SearchField } from './inputs/search-field';
export { SegmentedControl } from './inputs/segmented-control';
export { Select } from './inputs/select';
export { SelectChip } from './inputs/select-chip';
export { Checkbox, CheckboxRow, RadioRow, SwitchRow } from './inputs/selection-rows';
export { addSteps, convertValueToRatio } from './inputs/slider-math';
export { Stepper } from './inputs/stepper';
export { Switch } from './inputs/switch';
export { TextField } from './inputs/text-field';
export { useZodForm } from './inputs/use-zod-form';

export { ButtonRow } from './layout/button-row';
export { Card, ListCard } from './layout/card';
export { CardList, type CardListSection } from './layout/card-list';
export { CardStack } from './layout/card-stack';
export { DetailLine } from './layout/detail-line';
export { FormScrollView } from './layout/form-scroll-view';
export { ListRow } from './layout/list-row';
export { rowStyles } from './layout/row-content';
export { Screen, ScreenBannerContext } from './layout/screen';
export { navigateBack, ScreenHeader } from './layout/screen-header';
export { ScrollColumn } from './layout/scroll-column';
export { Section } from './layout/section';
export { useColumnStyle } from './layout/use-column-style';
export { VirtualList } from './layout/virtual-list';
export { useWakeLock } from './layout/use-wake-lock';

export { ConfirmationDialog } from './overlays/confirmation-dialog';
export { Dialog } from './overlays/dialog';
export { FormDialog } from './overlays/form-dialog';
export { LeaveGuard } from './overlays/leave-guard';
export { ListDialog } from './overlays/list-dialog';
export { OptionDialog, type Option } from './overlays/option-dialog';
export { SnackbarProvider, useSnackbar } from './overlays/snackbar';

export { AppMark } from './primitives/app-mark';
export { Avatar } from './primitives/avatar';
export { Button } from './primitives/button';
export { DoubleTapGuard } from './primitives/double-tap-guard';
export { Icon } from './primitives/icon';
export type { IconName } from './primitives/icons';
export { IconButton } from './primitives/icon-button';
export { DeviceDisc, IconDisc } from './primitives/icon-disc';
export { GestureRootView, KeyboardProvider } from './primitives/native-views';
export { Spinner } from './primitives/spinner';
export { StatusBadge } from './primitives/status-badge';
export { Tag } from './primitives/tag';
export { Text } from './primitives/text';
export { Touchable } from './primitives/touchable';

export * from './theme';
