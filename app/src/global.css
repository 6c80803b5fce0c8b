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
