button:active:enabled {
    opacity: 0.6;
}

/* A list's row clips whatever is drawn outside it. */
button:focus-visible {
    outline-offset: -1px;
}
