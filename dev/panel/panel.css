.preview-page {
  --surface: light-dark(#ffffff, #181e21);
  --fill: light-dark(#e8ecee, #252d31);
  --secondary-text: light-dark(#566169, #9ba8af);
  --accent: light-dark(#08705f, #4fd1b5);
  display: flex;
  flex: 1;
  justify-content: safe center;
  align-items: safe center;
  gap: 40px;
  padding: 16px 24px;
  overflow: auto;
  color-scheme: light dark;
  color: light-dark(#11181c, #edf1f2);
  background: light-dark(#dfe4e7, #060809);
  font:
    13px/18px Inter_400Regular,
    system-ui;

  iframe {
    flex: none;
    width: 390px;
    height: 844px;
    border: 9px solid light-dark(#11181c, #30393e);
    border-radius: 56px;
    box-shadow: 0 20px 50px rgb(0 0 0 / 22%);
  }

  aside {
    display: flex;
    flex: 0 1 750px;
    max-height: 100%;
    overflow-y: auto;
    flex-wrap: wrap;
    gap: 12px;
  }

  .column {
    display: grid;
    flex: 0 0 390px;
    align-content: start;
    gap: 12px;

    & + .column {
      flex-basis: 330px;
    }
  }

  section {
    display: grid;
    gap: 8px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--surface);
  }

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }

  h1 {
    font:
      22px/28px Inter_700Bold,
      system-ui;
  }

  h2,
  dt,
  button {
    font:
      13px/18px Inter_600SemiBold,
      system-ui;
  }

  h2 {
    font-size: 15px;
  }

  p,
  dd,
  .control > span {
    color: var(--secondary-text);
  }

  dl {
    display: grid;
    gap: 10px;
  }

  a {
    color: var(--accent);
  }

  button,
  input {
    flex: auto;
    padding: 7px 8px;
    border: 0;
    border-radius: 9px;
    color: inherit;
    background: var(--fill);
  }

  input {
    flex-grow: 6;
    font: inherit;
  }

  button {
    cursor: pointer;

    &:active,
    &:disabled {
      opacity: 0.5;
    }

    &.primary {
      color: var(--surface);
      background: var(--accent);
    }
  }

  [role='alert'] {
    order: 1;
    width: 100%;
    color: light-dark(#ce2c31, #ff7478);
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .control {
    display: grid;
    grid-template-columns: 84px 1fr;
    align-items: center;
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 9px;
    background: var(--fill);

    button {
      padding: 4px 2px;
      border-radius: 7px;
      color: var(--secondary-text);
      font-size: 12px;
    }

    [aria-pressed='true'] {
      color: var(--accent);
      background: var(--surface);
      box-shadow: 0 1px 2px rgb(0 0 0 / 14%);
    }
  }
}

/* Loading the samples moves the clock and ends with a relaunch, so the phone cannot be used meanwhile. */
.preview-page:has(button.primary:disabled) iframe {
  opacity: 0.5;
  pointer-events: none;
}
