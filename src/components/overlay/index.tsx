import {
  createContext,
  type FC,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { palette } from "../../assets/colors";
import { Tappable } from "../tappable";

interface OverlayProps {
  name: string;
  onClose(): void;
  /** A tap outside does not close it, because that would throw away what was typed. */
  holdsInput?: boolean;
  /** Leaves the app undimmed. */
  clear?: boolean;
  children: ReactNode;
}

type SetLayers = (
  change: (layers: Record<string, OverlayProps>) => Record<string, OverlayProps>,
) => void;

const LayersContext = createContext<SetLayers | null>(null);

/** Shows its children over the whole app. They are rendered by the host, outside any screen. */
export const Overlay: FC<OverlayProps> = (layer) => {
  const setLayers = use(LayersContext)!;
  const id = useId();
  useLayoutEffect(
    () => setLayers((layers) => ({ ...layers, [id]: layer })),
    [id, layer, setLayers],
  );
  useLayoutEffect(() => () => setLayers(({ [id]: _, ...others }) => others), [id, setLayers]);
  return null;
};

/**
 * One Modal serves every dialog and sheet, because iOS will not present a second while one is
 * showing or on its way out.
 */
export const OverlayHost: FC<{ children: ReactNode }> = ({ children }) => {
  const [layers, setLayers] = useState<Record<string, OverlayProps>>({});
  const top = Object.values(layers).at(-1);
  return (
    <LayersContext value={setLayers}>
      {/* Never flattened, or a phone would move every screen to a new parent as it is hidden. */}
      <View style={styles.fill} collapsable={false} aria-hidden={Boolean(top)}>
        {children}
      </View>
      {top && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
          aria-label={top.name}
          onRequestClose={top.onClose}
        >
          <SafeAreaProvider style={!top.clear && styles.scrim}>
            {!top.holdsInput && (
              <Tappable
                role="none"
                aria-hidden
                tabIndex={-1}
                style={StyleSheet.absoluteFill}
                onPress={top.onClose}
              />
            )}
            {Object.entries(layers).map(([id, layer]) => (
              <KeyboardAvoidingView
                key={id}
                behavior="padding"
                style={layer === top ? styles.layer : styles.covered}
              >
                {layer.children}
              </KeyboardAvoidingView>
            ))}
          </SafeAreaProvider>
        </Modal>
      )}
    </LayersContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  layer: { flex: 1, pointerEvents: "box-none" },
  covered: { display: "none" },
});
