import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View, type ViewProps } from 'react-native';

/** Registers a sheet above the view. Returns the function that removes it. */
const CoverContext = createContext<(() => () => void) | undefined>(undefined);

/** Hidden from screen readers while a sheet that it contains is open. */
export function CoverableView(viewProps: ViewProps) {
  const [sheetCount, setSheetCount] = useState(0);
  const addSheet = useCallback(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, []);
  const isCovered = sheetCount > 0;

  return (
    <CoverContext value={addSheet}>
      <View
        {...viewProps}
        // Otherwise the native children would move whenever these props change.
        collapsable={false}
        aria-modal={viewProps['aria-modal'] && !isCovered}
        // A native View ignores `aria-modal`.
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      />
    </CoverContext>
  );
}

export function useCoverParentView(isCovering: boolean): void {
  const addSheet = useContext(CoverContext);
  useEffect(
    () => (isCovering ? addSheet?.() : undefined),
    [isCovering, addSheet],
  );
}
