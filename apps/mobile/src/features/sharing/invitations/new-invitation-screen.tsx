import { nodeSelectionSchema } from '@sdc/contracts';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { t } from '../../../i18n';
import {
  Card,
  Form,
  FormTextField,
  LeaveGuard,
  ListCard,
  ListRow,
  RadioRow,
  Screen,
  Section,
  SubmitButton,
} from '../../../ui';
import { formatDeviceNames } from '../people/access-text';
import { NodeSelectionStep } from '../picker/node-selection-step';
import { useOwnedNodes } from '../picker/use-node-selection';
import { RECIPIENT_FIELD_PROPS } from '../share-fields';
import { TermsFields } from '../terms-fields';
import { useInvitationForm, useIsAddressNeeded } from './use-invitation-form';

type NodeFieldName = 'nodeIds' | 'excludedNodeIds';

interface FormProps {
  form: ReturnType<typeof useInvitationForm>['form'];
}

function NodeFieldStep({
  form,
  name,
  onClose,
}: FormProps & { name: NodeFieldName; onClose: () => void }) {
  const { field } = useController({ control: form.control, name });
  const isExclusion = name === 'excludedNodeIds';
  return (
    <NodeSelectionStep
      title={isExclusion ? t('invitations.form.exceptionsTitle') : t('people.member.chooseDevices')}
      nodes={useOwnedNodes()}
      initialNodeIds={field.value ?? []}
      schema={nodeSelectionSchema.min(isExclusion ? 0 : 1)}
      onSelect={(nodes) => field.onChange(nodes.map(({ id }) => id))}
      onClose={onClose}
    />
  );
}

function InvitationFields({
  form: { control },
  onPickNodes,
}: FormProps & { onPickNodes: (name: NodeFieldName) => void }) {
  const ownedNodes = useOwnedNodes();
  const isAddressNeeded = useIsAddressNeeded();
  const { value: nodeIds, onChange: setNodeIds } = useController({
    control,
    name: 'nodeIds',
  }).field;
  const excludedNodeIds = useController({ control, name: 'excludedNodeIds' }).field.value;
  const {
    field: { value: terms, onChange: setTerms },
    fieldState,
  } = useController({ control, name: 'terms' });
  const hasNodes = ownedNodes.length > 0;

  return (
    <>
      <Section title={t('people.member.devices')}>
        <ListCard role="radiogroup" aria-label={t('people.member.devices')}>
          <RadioRow
            title={t('people.scopes.all')}
            isSelected={nodeIds === null}
            onPress={() => setNodeIds(null)}
          />
          <RadioRow
            title={t('invitations.form.someDevices')}
            subtitle={nodeIds ? formatDeviceNames(ownedNodes, nodeIds) : undefined}
            isSelected={nodeIds !== null}
            disabled={!hasNodes}
            onPress={() => onPickNodes('nodeIds')}
          />
        </ListCard>
        {nodeIds === null && hasNodes && (
          <ListCard>
            <ListRow
              icon="minus-circle-outline"
              title={t('invitations.form.exceptions')}
              value={formatDeviceNames(ownedNodes, excludedNodeIds) || t('people.scopes.none')}
              onPress={() => onPickNodes('excludedNodeIds')}
            />
          </ListCard>
        )}
      </Section>
      <Section title={t('people.member.access')}>
        <Card>
          <Form>
            <TermsFields terms={terms} error={fieldState.error?.message} onChange={setTerms} />
            <FormTextField
              control={control}
              name="label"
              autoComplete="off"
              label={t('invitations.form.label')}
              hint={t('invitations.form.labelHint')}
            />
            {isAddressNeeded && (
              <FormTextField
                {...RECIPIENT_FIELD_PROPS}
                control={control}
                name="email"
                label={t('invitations.form.email')}
                hint={t('invitations.form.emailHint')}
              />
            )}
          </Form>
        </Card>
      </Section>
    </>
  );
}

export function NewInvitationScreen() {
  const { form, isCreated } = useInvitationForm();
  const [pickedField, setPickedField] = useState<NodeFieldName | null>(null);
  // Runs after the render that deactivates the guard.
  useEffect(() => {
    if (isCreated) router.dismissTo('/people');
  }, [isCreated]);

  return (
    <>
      {pickedField ? (
        <NodeFieldStep form={form} name={pickedField} onClose={() => setPickedField(null)} />
      ) : (
        <Screen
          title={t('invitations.form.title')}
          width="form"
          parentHref="/people"
          footer={<SubmitButton form={form} label={t('invitations.form.submit')} />}
        >
          <InvitationFields form={form} onPickNodes={setPickedField} />
        </Screen>
      )}
      <LeaveGuard
        isActive={form.formState.isDirty && !isCreated}
        title={t('invitations.form.discardTitle')}
        message={t('invitations.form.discardMessage')}
        confirmLabel={t('invitations.form.discard')}
        cancelLabel={t('invitations.form.keep')}
      />
    </>
  );
}
