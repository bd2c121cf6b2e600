import { mdiClose, mdiGestureTapButton } from '@mdi/js';
import { memo } from 'react';
import type { BoardView } from '../http/board-view';
import { useBoardAction } from './board-queries';
import { CopyButton, Icon, QrCode, Toggle } from './controls';
import {
  MODEL_ICONS,
  MODEL_LABELS,
  PROFILE_LABELS,
  STATUS_LABELS,
  TRANSPORT_LABELS,
} from './labels';

type DeviceView = BoardView['devices'][number];

function formatValue(value: DeviceView['params'][number]['value']): string {
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  return value?.toLocaleString() ?? '–';
}

function DeviceValues({ device }: { device: DeviceView }) {
  const displayName = device.params.find(({ name }) => name === 'Name')?.value ?? device.name;
  return (
    <div className="device">
      <h4>{displayName}</h4>
      <dl>
        {device.params
          .filter(({ name }) => name !== 'Name')
          .map(({ name, value }) => (
            <div key={name} data-on={value === true}>
              <dt>{name}</dt>
              <dd>{formatValue(value)}</dd>
            </div>
          ))}
      </dl>
    </div>
  );
}

export const BoardCard = memo(function BoardCard({ board }: { board: BoardView }) {
  const { mutate: performAction } = useBoardAction(board.name);
  return (
    <article
      className="board"
      aria-label={board.name}
      data-model={board.model}
      data-status={board.status}
    >
      <header>
        <span className="disc">
          <Icon path={MODEL_ICONS[board.model]} />
        </span>
        <div>
          <h3>{MODEL_LABELS[board.model]}</h3>
          <p className="status">{STATUS_LABELS[board.status]}</p>
        </div>
        <button
          className="icon-button"
          aria-label="Remove board"
          onClick={() => performAction({ type: 'removeBoard' })}
        >
          <Icon path={mdiClose} />
        </button>
      </header>

      <div className="setup">
        <QrCode payload={board.qrPayload} label={`QR code of ${board.name}`} />
        <dl>
          <dt>{TRANSPORT_LABELS[board.transport]} name</dt>
          <dd className="selectable">{board.name}</dd>
          <dt>Code</dt>
          <dd className="selectable">{board.pop ?? 'None'}</dd>
          <dt>Firmware</dt>
          <dd>
            {PROFILE_LABELS[board.profile]} · version {board.version}
          </dd>
        </dl>
      </div>
      <div className="payload">
        <code className="selectable">{board.qrPayload}</code>
        <CopyButton label="Copy payload" text={board.qrPayload} isIconOnly />
      </div>

      {board.devices.map((device) => (
        <DeviceValues key={device.name} device={device} />
      ))}
      {board.nodeId && (
        <p className="caption">
          Node id <code className="selectable">{board.nodeId}</code>
        </p>
      )}

      <footer>
        <div>
          <Toggle
            label="Power supply"
            isOn={board.status !== 'poweredOff'}
            onChange={(isOn) => performAction({ type: 'setPower', isOn })}
          />
          <Toggle
            label="Internet"
            isOn={board.hasInternet}
            onChange={(isOn) => performAction({ type: 'setInternetAccess', isOn })}
          />
        </div>
        <fieldset disabled={board.status === 'poweredOff'}>
          <button className="button tonal" onClick={() => performAction({ type: 'pressButton' })}>
            <Icon path={mdiGestureTapButton} />
            Press button
          </button>
          <button className="button" onClick={() => performAction({ type: 'resetWifi' })}>
            Reset Wi-Fi
          </button>
          <button
            className="button destructive"
            onClick={() => performAction({ type: 'resetToFactory' })}
          >
            Factory reset
          </button>
        </fieldset>
      </footer>
    </article>
  );
});
