import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAnnouncement } from './use-announcement';

interface ModalLayerProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  /** Called by Android's Back while this layer is on top. */
  onClose: () => void;
}

interface Layer {
  id: string;
  close(): void;
}

interface LayerStack {
  /** The layers above the outermost one, lowest first. */
  layers: Layer[];
  setLayers: Dispatch<SetStateAction<Layer[]>>;
}

const LayerStackContext = createContext<LayerStack | null>(null);

function OutermostLayer({ label, onClose, children }: ModalLayerProps): ReactElement {
  const [layers, setLayers] = useState<Layer[]>([]);

  // The Modal itself is not animated: iOS cannot present one while another is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={layers.at(-1)?.close ?? onClose}
    >
      <LayerStackContext value={{ layers, setLayers }}>
        <Portal.Host>
          <View collapsable={false} aria-hidden={layers.length > 0} style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </Portal.Host>
      </LayerStackContext>
    </Modal>
  );
}

function NestedLayer({
  label,
  onClose,
  layers,
  setLayers,
  children,
}: ModalLayerProps & LayerStack): ReactElement {
  const id = useId();
  const handleClose = useEffectEvent(onClose);
  useAnnouncement(label);

  useEffect(() => {
    setLayers((current) => [...current, { id, close: () => handleClose() }]);
    return () => setLayers((current) => current.filter((layer) => layer.id !== id));
  }, [id, setLayers]);

  const isCovered = layers.slice(0, -1).some((layer) => layer.id === id);
  return (
    <Portal>
      <View
        collapsable={false}
        role="dialog"
        aria-label={label}
        aria-hidden={isCovered}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/**
 * Covers the window while it is mounted. A layer inside another shares its native Modal, because on
 * iOS unmounting two nested Modals at once leaves one on screen, where it blocks every touch.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement {
  const stack = useContext(LayerStackContext);
  return stack === null ? <OutermostLayer {...props} /> : <NestedLayer {...props} {...stack} />;
}
