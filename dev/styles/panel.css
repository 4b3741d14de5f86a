/* A popover: the top layer escapes the phone frame and stays above its modals. */
.panel {
  inset: 0 0 0 auto;
  box-sizing: border-box;
  max-height: 100%;
  margin: auto 0;
  padding: 0;
  border: 0;
  background: none;
  scrollbar-width: thin;

  * {
    box-sizing: border-box;
  }

  :is(h2, h3, p) {
    margin: 0;
  }

  h2 {
    font:
      20px/28px Inter-Bold,
      sans-serif;
  }

  h3 {
    color: var(--text-muted);
    font:
      12px/16px Inter-SemiBold,
      sans-serif;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }

  section {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    padding: 14px 16px;
    border: 1px solid var(--border);
    border-radius: 20px;
    background: var(--card);
  }

  &[data-layout='folded'] {
    overflow: visible;
  }

  &[data-layout='drawer'] {
    --control-height: 44px;

    width: min(100%, var(--panel-width));
    height: 100%;
    padding: 0 16px;
    background: var(--page);
    box-shadow: 0 0 48px #0b0d1599;
  }

  &[data-layout='docked'] {
    --control-height: 36px;

    inset-inline: calc(
        var(--frame-left) + var(--frame-width) + var(--panel-gap)
      )
      auto;
    width: var(--panel-width);
  }
}

.panel-content {
  display: grid;
  gap: 12px;
  padding: 16px 0;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;

  div {
    flex: 1;
  }
}

.app-icon {
  border-radius: 24%;
}

/* Narrower than the app's 20 px side margin, so it covers no control. */
.panel-handle {
  display: grid;
  place-items: center;
  width: 14px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 10px 0 0 10px;
  background: #7c86a040;
  cursor: pointer;

  &::before {
    content: '';
    width: 3px;
    height: 24px;
    border-radius: 2px;
    background: #7c86a0;
  }

  &:hover {
    background: var(--brand);
  }
}

.panel-status {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 0 16px;
}

.hint {
  color: var(--text-muted);
  font-size: 12px;
  line-height: 16px;

  &[data-status='ready'] {
    color: var(--success-text);
  }

  &[data-status='failed'],
  &[role='alert'] {
    color: var(--error-text);
  }
}
