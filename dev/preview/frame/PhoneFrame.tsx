import { useState, type ReactElement, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import type { FakePlatform } from '../../fakes/phone/platform';
import { SegmentedControl } from '../panel/controls';
import { createPreviewUrl } from '../preview-options';
import { SystemOverlays } from './SystemOverlays';
import './frame.css';

/** The space around the screen: bezel, margins and, vertically, the size control. */
const RESERVED_WIDTH = 56;
const RESERVED_HEIGHT = 124;

const screenSizes = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
  tablet: { width: 744, height: 1133 },
};
const sizeLabels = { small: 'Small', medium: 'Medium', large: 'Large', tablet: 'Tablet' };

interface PhoneFrameProps {
  iframeRef: Ref<HTMLIFrameElement>;
  fakes: FakePlatform | undefined;
}

/** The iframe gives the app a window of the phone's size, which also contains its modals. */
export function PhoneFrame({ iframeRef, fakes }: PhoneFrameProps): ReactElement {
  const [sizeName, setSizeName] = useState<keyof typeof screenSizes>('medium');
  const windowSize = useWindowDimensions();
  const { width, height } = screenSizes[sizeName];
  const scale = Math.min(
    1,
    (windowSize.width - RESERVED_WIDTH) / width,
    (windowSize.height - RESERVED_HEIGHT) / height,
  );

  return (
    <section className="frame-column" aria-label="Phone">
      <div
        className="frame-bezel"
        data-size={sizeName}
        style={{ width: width * scale, height: height * scale }}
      >
        <div className="frame-screen" style={{ width, height, transform: `scale(${scale})` }}>
          <iframe ref={iframeRef} title="Daily Routine app" src={createPreviewUrl('frameless')} />
          {fakes !== undefined && <SystemOverlays fakes={fakes} />}
        </div>
      </div>
      <SegmentedControl
        label="Screen size"
        options={sizeLabels}
        value={sizeName}
        onChange={setSizeName}
      />
    </section>
  );
}
