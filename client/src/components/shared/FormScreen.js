import { colors } from "../../theme/theme";
import { FormScrollView } from "./FormScrollView";
import { Screen } from "./Screen";
import { StickyFooter } from "./StickyFooter";

/**
 * A white form screen: the `header` element, scrolling children, and the `footer` buttons, which
 * stay above the keyboard. `footerNote` says why the action is disabled.
 */
export function FormScreen({ header, footer, footerNote, children, ...scrollViewProps }) {
  return (
    <Screen backgroundColor={colors.card}>
      {header}
      <FormScrollView {...scrollViewProps}>{children}</FormScrollView>
      {footer ? <StickyFooter note={footerNote}>{footer}</StickyFooter> : null}
    </Screen>
  );
}
