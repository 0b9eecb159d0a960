import { radius, spacing, type Palette } from '@daily-routine/design/tokens';
import type { CSSProperties, ReactElement } from 'react';

const zoomGroupStyle: CSSProperties = {
  position: 'absolute',
  top: spacing.md,
  right: spacing.md,
  display: 'grid',
  gap: 6,
};

const zoomButtonStyle: CSSProperties = {
  width: 40,
  height: 40,
  padding: 0,
  border: 0,
  borderRadius: radius.pill,
  boxShadow: '0 1px 4px rgb(20 26 30 / 18%)',
  cursor: 'pointer',
};

interface ZoomButtonsProps {
  palette: Palette;
  onZoomIn: () => void;
  onZoomOut: () => void;
}

export function ZoomButtons({ palette, onZoomIn, onZoomOut }: ZoomButtonsProps): ReactElement {
  const buttons = [
    { label: 'Zoom in', path: 'M14 20h12M20 14v12', onClick: onZoomIn },
    { label: 'Zoom out', path: 'M14 20h12', onClick: onZoomOut },
  ];
  return (
    <div style={zoomGroupStyle}>
      {buttons.map(({ label, path, onClick }) => (
        <button
          key={label}
          type="button"
          aria-label={label}
          style={{ ...zoomButtonStyle, background: palette.surface }}
          onClick={onClick}
        >
          <svg viewBox="0 0 40 40" display="block" aria-hidden>
            <path d={path} stroke={palette.text} strokeWidth={1.6} strokeLinecap="round" />
          </svg>
        </button>
      ))}
    </div>
  );
}

const overlayStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  borderRadius: radius.card,
  pointerEvents: 'none',
};

const hintStyle: CSSProperties = {
  position: 'absolute',
  top: spacing.md,
  left: spacing.md,
  maxWidth: '70%',
  padding: '6px 12px',
  borderRadius: radius.control,
  fontSize: 14,
};

/** The map's focus ring and instructions. With `canPress`, a cross marks where Enter presses. */
export function KeyboardOverlay({
  palette,
  canPress,
}: {
  palette: Palette;
  canPress: boolean;
}): ReactElement {
  return (
    <div style={{ ...overlayStyle, border: `3px solid ${palette.primary}` }}>
      <div role="status" style={{ ...hintStyle, background: palette.text, color: palette.surface }}>
        Arrow keys move the map.{canPress && <div>Enter drops the pin.</div>}
      </div>
      {canPress && (
        <svg width={40} height={40} aria-hidden>
          <path
            d="M2 20h13M25 20h13M20 2v13M20 25v13"
            stroke={palette.text}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </svg>
      )}
    </div>
  );
}
