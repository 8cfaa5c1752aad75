button:active:enabled {
    opacity: 0.6;
}
