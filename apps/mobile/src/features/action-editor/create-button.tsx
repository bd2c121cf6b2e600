import { t } from '../../i18n';
import { useIsServerReachable } from '../../services';
import { Button } from '../../ui';
import type { EditorKind } from './editor-screen';

interface CreateButtonProps {
  kind: EditorKind;
  /** A small button with a short label, which fits beside the tab's title. */
  isInHeader?: boolean;
  onPress: () => void;
}

export function CreateButton({ kind, isInHeader, onPress }: CreateButtonProps) {
  const isServerReachable = useIsServerReachable();
  const label = t(`automations.create.${kind}`);
  return (
    <Button
      icon="plus"
      label={label}
      aria-label={label}
      {...(isInHeader && { variant: 'tonal', size: 'small', label: t('automations.new') })}
      disabled={!isServerReachable}
      onPress={onPress}
    />
  );
}
