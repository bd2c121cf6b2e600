import type { ShareRequest, ShareRequestDecision } from '@sdc/contracts';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ComponentProps } from 'react';
import { t } from '../../i18n';
import { useServices } from '../../services';
import { Button, getErrorMessage, useSnackbar } from '../../ui';
import { formatNameList, listRequestedNames } from './share-format';

const VIEW_DEVICES_ACTION = {
  label: t('sharing.requests.viewDevices'),
  onPress: () => router.dismissTo('/'),
};

interface DecisionButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'size'> {
  request: ShareRequest;
  decision: ShareRequestDecision;
  onDecided?: (request: ShareRequest) => void;
}

export function DecisionButton({
  request,
  decision,
  onDecided,
  ...buttonProps
}: DecisionButtonProps) {
  const { id, fromEmail, toEmail } = request;
  const { sharingService } = useServices();
  const showSnackbar = useSnackbar();
  const mutationKey = ['shareRequestDecision', id];
  const isRequestBusy = useIsMutating({ mutationKey }) > 0;
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: () => sharingService.decideShareRequest(id, decision),
    onSuccess: (decidedRequest) => {
      const names = formatNameList(listRequestedNames(decidedRequest.nodes));
      showSnackbar(
        t(`sharing.requests.outcomes.${decision}`, { names }),
        decision === 'accept' ? VIEW_DEVICES_ACTION : undefined,
      );
      onDecided?.(decidedRequest);
    },
    onError: (error) => showSnackbar(getErrorMessage(error)),
  });

  return (
    <Button
      {...buttonProps}
      label={t(`sharing.requests.decisions.${decision}`)}
      aria-label={t(`sharing.requests.decisionLabels.${decision}`, { fromEmail, toEmail })}
      isLoading={isPending}
      disabled={isRequestBusy && !isPending}
      onPress={() => mutate()}
    />
  );
}
