button,
input,
select,
fieldset {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button,
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  border-radius: 22px;
  cursor: pointer;
}

button:disabled {
  opacity: 0.38;
  pointer-events: none;
}

:is(.button, .icon-button):hover {
  box-shadow: inset 0 0 0 44px color-mix(in srgb, currentColor 8%, transparent);
}

:is(.button, .icon-button):active {
  box-shadow: inset 0 0 0 44px color-mix(in srgb, currentColor 18%, transparent);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.icon-button {
  width: 44px;
  color: var(--on-surface-variant);
}

.button {
  padding-inline: 8px;
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;

  &.filled {
    padding-inline: 16px;
    background: var(--primary);
    color: var(--on-primary);
  }

  &.tonal {
    padding-inline: 16px;
    background: var(--primary-container);
    color: var(--on-primary-container);
  }

  &.destructive {
    color: var(--error);
  }
}

.toggle {
  --track-color: var(--surface-variant);
  --thumb-color: var(--outline);

  &::before {
    content: '';
    box-sizing: border-box;
    width: 48px;
    height: 28px;
    border: 2px solid var(--outline);
    border-radius: 14px;
    background: radial-gradient(circle, var(--thumb-color) 9px, transparent 10px) left / 24px 24px
      no-repeat var(--track-color);
    transition: background-position 120ms;
  }

  &[aria-checked='true']::before {
    --track-color: var(--primary);
    --thumb-color: var(--on-primary);
    border-color: var(--primary);
    background-position: right;
  }
}

label {
  display: grid;
  gap: 4px;
  color: var(--on-surface-variant);
}

input,
select {
  height: 44px;
  padding-inline: 8px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--surface);
  color: var(--on-surface);
}
