import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useState } from 'react';
import { useCoverParentView } from './CoverableView';
import {
  SHEET_CLOSE_DURATION_MS,
  SheetPanel,
  type SheetProps,
} from './SheetPanel';

/**
 * A modal bottom sheet that is as tall as its content. Its children mount
 * each time it opens. They render through a portal, so keep a text input's
 * state in a component inside the sheet, or Hangul composition breaks.
 */
export function Sheet(props: SheetProps) {
  // A sheet hides while another screen covers the one that opened it.
  const isOpen = useIsFocused() && props.isOpen;
  // While it slides out, the sheet keeps the content that it last showed.
  const [shown, setShown] = useState<SheetProps>();
  // The portal host renders every sheet as a sibling, so keys must differ.
  const sheetId = useId();
  const [openCount, setOpenCount] = useState(0);

  if (isOpen && shown !== props) {
    setShown(props);
    setOpenCount(shown?.isOpen ? openCount : openCount + 1);
  } else if (!isOpen && shown?.isOpen) {
    setShown({ ...shown, isOpen: false });
  }

  useCoverParentView(isOpen);

  useEffect(() => {
    if (isOpen || !shown) {
      return undefined;
    }
    const timer = setTimeout(
      () => setShown(undefined),
      SHEET_CLOSE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isOpen, shown]);

  return (
    shown && (
      <Portal>
        <SheetPanel key={`${sheetId}-${openCount}`} {...shown} />
      </Portal>
    )
  );
}
