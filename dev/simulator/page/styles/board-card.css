.board {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);

  > header {
    display: grid;
    grid-template-columns: auto 1fr auto;
    align-items: center;
    gap: 12px;
  }

  > footer {
    display: grid;
    gap: 4px;
    margin-top: auto;
    padding-top: 8px;
    border-top: 1px solid var(--outline-variant);

    > div {
      display: flex;
      flex-wrap: wrap;
      column-gap: 24px;
    }

    > fieldset {
      display: flex;
      flex-wrap: wrap;
      gap: 4px;
    }
  }

  &[data-status='poweredOff'] {
    --device-fill: var(--surface-variant);
    --on-device-fill: var(--on-surface-variant);
    outline: 1px solid var(--outline-variant);
    background: none;
  }
}

.disc {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--device-fill);
  color: var(--on-device-fill);
}

.status {
  color: var(--on-surface-variant);
  font-size: 12px;
  font-weight: 600;

  &::before {
    content: '';
    display: inline-block;
    width: 8px;
    height: 8px;
    margin-right: 6px;
    border-radius: 50%;
    background: currentColor;
  }

  [data-status='online'] & {
    color: var(--success);
  }

  [data-status='provisioning'] & {
    color: var(--primary);
  }

  :is([data-status='poweredOff'], [data-status='provisioningStopped']) & {
    color: var(--error);
  }
}

.setup {
  display: flex;
  align-items: center;
  gap: 16px;

  dt {
    font-size: 12px;
    line-height: 16px;
  }

  dd + dt {
    margin-top: 12px;
  }
}

.qr-code {
  flex: none;
  width: 160px;
  height: 160px;
  overflow: hidden;
  border: 1px solid var(--outline-variant);
  border-radius: 14px;

  canvas {
    max-width: 100%;
    max-height: 100%;
  }
}

.payload {
  display: flex;
  align-items: center;
  padding: 8px 4px 8px 12px;
  border-radius: 14px;
  background: var(--background);

  code {
    flex: 1;
    color: var(--on-surface-variant);
    word-break: break-all;
  }
}

.device dl {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 4px;
  font-size: 12px;

  div {
    display: flex;
    gap: 6px;
    padding: 4px 12px;
    border-radius: 14px;
    background: var(--surface-variant);
    overflow-wrap: anywhere;
  }

  [data-on='true'] {
    background: var(--device-container);
  }
}
