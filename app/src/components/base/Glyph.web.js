/**
 * A Material icon, selected by the font's ligature for `name`. That keeps the table of 2,200 code
 * points out of the web bundle. global.css draws the ligature, so it is not part of the page's text.
 */
const Glyph = ({ name, size, color }) => (
  <span data-ligature={name.replaceAll('-', '_')} style={{ fontSize: size, color }} />
);

export default Glyph;
