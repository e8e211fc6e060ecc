:root {
  color-scheme: light dark;
  scrollbar-color: var(--outline) transparent;
  background: var(--background);
}

/* Inset, so that a card's overflow cannot clip it, and two-toned, so that it shows on a fill. */
:focus-visible:not(input, textarea, [role="dialog"]) {
  outline: 2px solid var(--primary);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px var(--background);
}

/* The reset gives an empty input a pale grey, which its caret inherits. */
:root :is(input, textarea):placeholder-shown {
  color: var(--muted);
}
