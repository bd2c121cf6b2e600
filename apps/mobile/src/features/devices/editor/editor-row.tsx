import type { ReactNode } from 'react';
import type { DirectoryEntry } from '../../../services';
import { DeviceDisc, IconDisc, ListRow } from '../../../ui';

/** Leaves space for two icon buttons on the smallest phones. */
const MIN_BODY_WIDTH = 160;

interface EditorRowProps {
  /** Undefined for a room. */
  device?: DirectoryEntry['devices'][number];
  isHidden?: boolean;
  title: string;
  subtitle?: string;
  action: ReactNode;
}

export function EditorRow({ device, isHidden, ...rowProps }: EditorRowProps) {
  const disc = device ? (
    <DeviceDisc device={device} isTinted={!isHidden} />
  ) : (
    <IconDisc icon="door" />
  );
  return <ListRow {...rowProps} leading={disc} minBodyWidth={MIN_BODY_WIDTH} />;
}
