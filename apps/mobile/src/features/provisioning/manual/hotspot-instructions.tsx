import { useEffect, useState } from 'react';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { Button, ListCard, ListRow, TextField } from '../../../ui';
import { useAddDeviceFlow } from '../flow-context';

export function HotspotInstructions() {
  const { openWifiSettings } = useServices().transportPermissions;
  const { actor, selectTarget } = useAddDeviceFlow();
  const [hotspotName, setHotspotName] = useState('');

  useEffect(() => actor.send({ type: 'prepareHotspot' }), [actor]);

  function selectHotspot() {
    const name = hotspotName.trim();
    selectTarget({
      name: name || t('provisioning.hotspot.unnamedDevice'),
      transport: 'softap',
      pop: null,
      isHotspotJoined: name === '',
    });
  }

  return (
    <>
      <ListCard dividerInset="icon">
        <ListRow icon="numeric-1-circle-outline" title={t('provisioning.hotspot.settingsStep')} />
        <ListRow
          icon="numeric-2-circle-outline"
          title={t('provisioning.hotspot.joinStep')}
          subtitle={t('provisioning.hotspot.joinHint')}
        />
        <ListRow icon="numeric-3-circle-outline" title={t('provisioning.hotspot.returnStep')} />
      </ListCard>
      {openWifiSettings && (
        <Button
          variant="tonal"
          icon="wifi-cog"
          label={t('provisioning.hotspot.openSettings')}
          onPress={() => void openWifiSettings()}
        />
      )}
      <TextField
        type="verbatim"
        autoComplete="off"
        icon="access-point"
        label={t('provisioning.hotspot.name')}
        hint={t('provisioning.hotspot.nameHint')}
        value={hotspotName}
        onChangeText={setHotspotName}
        enterKeyHint="go"
        onSubmitEditing={selectHotspot}
      />
      <Button label={t('common.continue')} onPress={selectHotspot} />
    </>
  );
}
