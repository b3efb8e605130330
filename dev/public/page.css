html {
  background: light-dark(#dfe4e0, #06080a);
  color: light-dark(#17212b, #edf0ee);
  color-scheme: light dark;
  font:
    15px/20px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  height: 100%;
  overflow: hidden;
}

/* The transform makes the body the containing block of modals, which are `position: fixed`. */
body {
  height: 100%;
  margin: 0 auto;
  max-width: 430px;
  transform: translate(0);
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.notice {
  font-size: 17px;
  line-height: 24px;
  margin: auto;
  padding: 24px;
  text-align: center;
}

.viewfinder {
  background: #000;
  border-radius: 12px;
  height: 42%;
  inset: 72px 16px auto;
  overflow: hidden;
  position: fixed;

  video {
    height: 100%;
    width: 100%;
  }

  button {
    background: #fff;
    border: 0;
    border-radius: 24px;
    bottom: 12px;
    color: #17212b;
    cursor: pointer;
    font: inherit;
    font-weight: 600;
    left: 50%;
    min-height: 48px;
    padding: 0 24px;
    position: absolute;
    translate: -50%;
  }
}

.samples {
  display: none;
  left: calc(100% + 32px);
  position: absolute;
  top: 16px;
  width: 232px;

  @media (min-width: 980px) {
    display: block;
  }

  button {
    background: none;
    border: 0;
    cursor: pointer;
    padding: 0 8px 4px 0;
  }

  img {
    border-radius: 4px;
    width: 108px;
  }
}
