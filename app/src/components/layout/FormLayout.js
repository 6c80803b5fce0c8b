import { SIZES } from '../../constants/theme.js';
import PinnedFooter from './PinnedFooter.js';
import ScrollPage from './ScrollPage.js';

/** A form of readable width. Inside ScreenFrame, `footer` stays pinned above the keyboard. */
const FormLayout = ({ footer, maxWidth = SIZES.form, ...pageProps }) => (
  <>
    <ScrollPage maxWidth={maxWidth} {...pageProps} />
    {footer ? <PinnedFooter maxWidth={maxWidth}>{footer}</PinnedFooter> : null}
  </>
);

export default FormLayout;
