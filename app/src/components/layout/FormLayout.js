import { SIZES } from '../../constants/theme.js';
import PinnedFooter from './PinnedFooter.js';
import ScrollPage from './ScrollPage.js';

/** A form of readable width. Inside ScreenFrame, `footer` stays pinned above the keyboard. */
const FormLayout = ({ footer, ...pageProps }) => (
  <>
    <ScrollPage maxWidth={SIZES.form} {...pageProps} />
    {footer ? <PinnedFooter maxWidth={SIZES.form}>{footer}</PinnedFooter> : null}
  </>
);

export default FormLayout;
