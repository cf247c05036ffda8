/* In a desktop window the preview keeps the width of a large phone. */
body {
  background: #808088;
  /* As on a phone, Han characters take their Simplified Chinese shapes. */
  -webkit-locale: "zh-Hans";
}

#root,
[aria-modal="true"] > div {
  max-width: 480px;
  margin-inline: auto;
  width: 100%;
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* Gesture handlers disable touch scrolling in a browser; on a phone the list around them scrolls. */
[style*="touch-action: none"] {
  touch-action: pan-y !important;
}

/* A photo is panned and pinched by its gesture handlers alone. */
[data-testid="photo-viewport"] {
  touch-action: none;
}

.sample-picker {
  display: grid;
  gap: 6px;
}

.sample-picker button {
  padding: 10px 24px;
  font-size: 16px;
}
