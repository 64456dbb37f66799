.alert-backdrop {
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
}

.alert {
  --separator: 1px solid rgb(128 128 128 / 30%);

  display: grid;
  grid-template-columns: 1fr 1fr;
  width: 270px;
  border-radius: 14px;
  background: lch(from var(--root-background-color) clamp(18, l + 3, 97) 0 0);
  color: var(--system-text-color);
  font:
    13px/18px Helvetica,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    grid-column: span 2;
    margin: 19px 16px 0;
    font:
      600 17px/22px Helvetica,
      sans-serif;
  }

  p {
    grid-column: span 2;
    margin: 4px 16px 19px;
  }

  button {
    min-height: 44px;
    border: 0;
    border-top: var(--separator);
    background: none;
    color: #0a84ff;
    font:
      17px Helvetica,
      sans-serif;
  }

  button:last-child {
    border-left: var(--separator);
    color: #ff453a;
  }
}

.picker {
  display: flex;
  align-self: center;
  justify-content: center;
  width: 280px;
  height: 216px;
  background: linear-gradient(rgb(128 128 128 / 16%) 0 0) center / 100% 36px no-repeat;
  mask-image: linear-gradient(transparent, black 45% 55%, transparent);

  [role='group'] {
    display: flex;
    flex-direction: column;
    justify-content: center;
  }

  button {
    flex: 0 0 36px;
    padding: 0 14px;
    border: 0;
    background: none;
    color: var(--system-text-color);
    font:
      20px Helvetica,
      sans-serif;
  }

  button:disabled {
    opacity: 0.3;
  }
}
