import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

type OpenSheets = {
  /** From the bottom sheet to the top one. */
  openIds: string[];
  setOpenIds: Dispatch<SetStateAction<string[]>>;
};

const OpenSheetsContext = createContext<OpenSheets | null>(null);

/** Shows the sheets of `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const openSheets = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OpenSheetsContext value={openSheets}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openIds.length > 0} className="flex-1">
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetsContext>
  );
}

/** Registers a sheet with its host while `isOpen`, and reports whether another sheet covers it. */
export function useSheetRegistration(isOpen: boolean): { isCovered: boolean } {
  const openSheets = useContext(OpenSheetsContext);
  if (!openSheets) throw new Error('useSheetRegistration requires a SheetHost ancestor');
  const { openIds, setOpenIds } = openSheets;
  const id = useId();

  useEffect(() => {
    if (!isOpen) return;
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, [isOpen, id, setOpenIds]);

  return { isCovered: openIds.slice(0, -1).includes(id) };
}
