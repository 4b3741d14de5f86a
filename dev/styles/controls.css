.panel :focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

.control,
.file-input::file-selector-button,
.segments label {
  height: var(--control-height);
  padding: 0 10px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--field);
  color: var(--text);
  font:
    13px Inter-SemiBold,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.control:enabled:hover,
.file-input::file-selector-button:hover,
.segments label:hover {
  border-color: var(--brand-text);
}

button.control:enabled:active {
  scale: 0.98;
}

.control:disabled {
  opacity: 0.5;
  cursor: progress;
}

.control.primary,
.segments label:has(:checked) {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand);
}

.button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  .primary {
    grid-column: span 2;
  }
}

.field {
  display: grid;
  grid-template-columns: 100px minmax(0, 1fr);
  align-items: center;
}

.file-input {
  width: 100%;
  border-radius: 12px;
  color: var(--text-muted);
  font:
    12px Inter-Regular,
    sans-serif;
}

.segments {
  display: flex;
  gap: 8px;

  label {
    position: relative;
    display: grid;
    flex: 1;
    place-items: center;
    border-radius: 999px;
  }

  input {
    position: absolute;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: inherit;
  }
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: calc(var(--control-height) - 8px);
  cursor: pointer;

  input {
    width: 42px;
    height: 24px;
    margin: 0;
    padding: 3px;
    border: 1px solid var(--text-muted);
    border-radius: 999px;
    background: var(--field);
    appearance: none;
    cursor: inherit;

    &::before {
      content: '';
      display: block;
      width: 16px;
      height: 16px;
      border-radius: 50%;
      background: var(--text-muted);

      @media (prefers-reduced-motion: no-preference) {
        transition: translate 150ms;
      }
    }

    &:checked {
      border-color: var(--brand);
      background: var(--brand);
    }

    &:checked::before {
      background: var(--on-brand);
      translate: 18px;
    }
  }
}
