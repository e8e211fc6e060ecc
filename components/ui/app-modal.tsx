import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
import { Keyboard, Modal, Platform, View, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { createStore, useStore, type StoreApi } from "zustand";

import { ForbiddenListContext } from "./forbidden-list";
import { ToastHost } from "./toast";

/** Longer than iOS's dismissal, during which it refuses to present another modal. */
const DISMISSAL_MS = 400;
// The iOS default would turn a phone that is held sideways upright.
const ORIENTATIONS: ModalProps["supportedOrientations"] = ["portrait", "landscape"];

type LayerStore = StoreApi<Record<string, ReactNode>>;

const LayerContext = createContext<LayerStore | null>(null);
let nativeModalCount = 0;

interface AppModalProps extends Pick<ModalProps, "transparent" | "animationType" | "children"> {
  label: string;
  onClose: () => void;
}

function LayerHost({ store }: { store: LayerStore }): ReactElement[] {
  const layers = Object.entries(useStore(store));
  return layers.map(([id, content], index) => (
    <View
      key={id}
      accessibilityViewIsModal={index === layers.length - 1}
      className="absolute inset-0"
    >
      {content}
    </View>
  ));
}

/** Renders `children` in the `LayerHost`, so they lose any context provided inside the modal. */
function Layer({ store, children }: PropsWithChildren<{ store: LayerStore }>): null {
  const id = useId();
  useLayoutEffect(() => store.setState({ [id]: children }), [children, id, store]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => store.setState(({ [id]: _removed, ...layers }) => layers, true);
  }, [id, store]);
  return null;
}

/** False on iOS while the modal that this one replaces is being dismissed. */
function useCanPresent(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== "ios" || nativeModalCount === 0);
  useEffect(() => {
    nativeModalCount += 1;
    return () => void (nativeModalCount -= 1);
  }, []);
  useEffect(() => {
    if (canPresent) return;
    const timer = setTimeout(() => setCanPresent(true), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [canPresent]);
  return canPresent;
}

function NativeModal({ label, onClose, children, ...props }: AppModalProps): ReactElement {
  const [store] = useState<LayerStore>(() => createStore(() => ({})));
  return (
    <Modal
      {...props}
      visible={useCanPresent()}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A native modal covers the app's toasts, and on Android is outside its gesture root. */}
      <GestureHandlerRootView>
        <LayerContext value={store}>
          {/* A list in a modal is not the list of the screen below. */}
          <ForbiddenListContext value={null}>
            {children}
            <LayerHost store={store} />
          </ForbiddenListContext>
        </LayerContext>
      </GestureHandlerRootView>
      <ToastHost />
    </Modal>
  );
}

/**
 * Covers the screen while it is mounted. On iOS, one inside another is a layer of the outer native
 * modal: when two nested native modals unmount together, the outer stays and blocks all input.
 */
export function AppModal(props: AppModalProps): ReactElement {
  const store = use(LayerContext);
  if (!store || Platform.OS !== "ios") return <NativeModal {...props} />;
  return <Layer store={store}>{props.children}</Layer>;
}
