/* On a wide window with a mouse, the body becomes a phone of 390 × 844. */
@media (min-width: 600px) and (pointer: fine) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    background: #d9cfd7;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    border-radius: 44px;
    box-shadow:
      0 0 0 10px #171317,
      0 24px 60px #17131766;
    /* A transform makes the body contain fixed elements, such as dialogs. */
    transform: translateZ(0);
  }

  /* The camera cut-out and the home indicator. */
  body::before,
  body::after {
    content: '';
    position: fixed;
    left: 50%;
    z-index: 10000;
    border-radius: 999px;
    transform: translateX(-50%);
    pointer-events: none;
  }

  body::before {
    top: 10px;
    width: 108px;
    height: 30px;
    background: #171317;
  }

  body::after {
    bottom: 8px;
    width: 134px;
    height: 5px;
    background: #8a7885;
  }

  /* A desktop browser has no insets, so the element from which they are measured gets those of a phone. */
  body > [style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}
