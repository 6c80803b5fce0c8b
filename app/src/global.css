/* Browser-only rules that StyleSheet cannot express. Phone bundles ignore this file. */
body {
  -webkit-font-smoothing: antialiased;
}

/* Two tones keep the ring visible on white, red and charcoal. InputBox draws its own. */
:focus-visible:not(input, textarea, [tabindex='-1']) {
  outline: 2px solid #111827;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #ffffff;
}

/* Glyph.web.js. Until its font loads, a ligature is a whole word, which wraps out of view. */
[data-ligature] {
  display: flex;
  flex-wrap: wrap;
  width: 1.25em;
  height: 1em;
  overflow: hidden;
  font: 400 1em/1 'Material Icons';
  font-feature-settings: 'liga';
  pointer-events: none;
}

[data-ligature]::before {
  content: '';
  height: 1em;
}

[data-ligature]::after {
  content: attr(data-ligature);
}

input {
  text-overflow: ellipsis;
}
