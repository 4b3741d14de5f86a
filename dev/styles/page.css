:root {
  --backdrop: light-dark(#e9ecf3, #0b0d15);
  --page: light-dark(#f5f7fa, #12141f);
  --card: light-dark(#ffffff, #222742);
  --field: light-dark(#f8fafc, #1d2133);
  --border: light-dark(#d0d5dd, #303750);
  --bezel: light-dark(#1a1c2e, #303750);
  --text: light-dark(#1a1c2e, #f8fafc);
  --text-muted: light-dark(#525b6e, #94a3b8);
  --brand: light-dark(#5b21b6, #7c3aed);
  --brand-text: light-dark(#5b21b6, #a78bfa);
  --on-brand: #ffffff;
  --success-text: light-dark(#166534, #34d399);
  --error-text: light-dark(#b91c1c, #f87171);

  --frame-width: 390px;
  --panel-width: 360px;
  --panel-gap: 56px;
  --frame-left: calc(
    (100vw - var(--frame-width) - var(--panel-gap) - var(--panel-width)) / 2
  );

  height: 100%;
  overflow: hidden;
  background: var(--page);
  color-scheme: light dark;

  &[data-theme='light'] {
    color-scheme: light;
  }

  &[data-theme='dark'] {
    color-scheme: dark;
  }
}

/* Containment makes body the containing block of the modals portalled to it. */
body {
  height: 100%;
  margin: 0;
  contain: strict;
  background: var(--page);
}

#root,
.app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.notice,
.panel {
  color: var(--text);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.notice {
  margin: auto;
  padding: 32px;
  max-width: 320px;
  text-align: center;
  text-wrap: balance;

  h1 {
    margin: 20px 0 8px;
    font:
      24px/30px Inter-Bold,
      sans-serif;
  }

  p {
    margin: 0;
    color: var(--text-muted);
    font-size: 16px;
    line-height: 24px;
  }
}

@media (min-width: 900px) {
  :root {
    background:
      radial-gradient(60vmax at 100% 0, #10b9811f, transparent),
      radial-gradient(60vmax at 0 100%, #7c3aed29, transparent), var(--backdrop);
  }

  body {
    position: absolute;
    inset: 0 auto 0 var(--frame-left);
    width: var(--frame-width);
    height: min(844px, 100% - 40px);
    margin: auto 0;
    border-radius: 32px;
    box-shadow:
      0 0 0 8px var(--bezel),
      0 24px 64px 8px #0b0d1559;
  }
}

.camera-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  background: black;

  &[data-torch='true'] {
    filter: brightness(1.25);
  }
}
