.panel :focus-visible,
:is(.segments label, .file-control):has(:focus-visible) {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

.control,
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

.control:not(:disabled):hover,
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
  grid-template-columns: 108px minmax(0, 1fr);
  align-items: center;
}

select.control {
  padding-right: 32px;
  background: var(--field)
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m4 6 4 4 4-4' fill='none' stroke='%237c86a0' stroke-width='2' stroke-linecap='round'/%3E%3C/svg%3E")
    right 10px center / 16px no-repeat;
  text-overflow: ellipsis;
  appearance: none;
}

.file-control {
  position: relative;
  align-content: center;
  overflow: hidden;
  text-overflow: ellipsis;
}

/* The native input takes the clicks and the focus of the control that it covers. */
:is(.file-control, .segments) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  font-size: 0;
  cursor: inherit;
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
