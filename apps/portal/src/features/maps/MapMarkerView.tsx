import { POSITION_COLOR } from '@daily-routine/client/maps/map-style';
import type { MapMarker } from '@daily-routine/client/maps/map-view-props';
import { radius, type Palette } from '@daily-routine/design/tokens';
import type { CSSProperties, ReactElement } from 'react';
import { Marker } from 'react-map-gl/maplibre';

const markerStyle: CSSProperties = {
  pointerEvents: 'none',
  filter: 'drop-shadow(0 1px 2px rgb(20 26 30 / 25%))',
};

const labelStyle: CSSProperties = {
  position: 'absolute',
  top: '100%',
  left: '50%',
  transform: 'translate(-50%, 2px)',
  maxWidth: 150,
  padding: '2px 10px',
  overflow: 'hidden',
  borderRadius: radius.pill,
  fontSize: 13,
  fontWeight: 500,
  textOverflow: 'ellipsis',
  whiteSpace: 'nowrap',
};

interface MapMarkerViewProps {
  marker: MapMarker;
  palette: Palette;
}

function MarkerSymbol({ marker, palette }: MapMarkerViewProps): ReactElement {
  switch (marker.kind) {
    case 'home':
      return (
        <svg width={40} height={40} display="block" aria-hidden>
          <circle
            cx={20}
            cy={20}
            r={18.5}
            fill={palette.primary}
            stroke={palette.surface}
            strokeWidth={3}
          />
          <path
            d="M20 12l7 6.5V27h-4.5v-5.5h-5V27H13v-8.5z"
            fill={palette.onPrimary}
            stroke={palette.onPrimary}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </svg>
      );
    case 'pin':
      return (
        <svg width={30} height={37} display="block" aria-hidden>
          <path
            d="M15 36C8 30 2 22 2 14a13 13 0 0 1 26 0c0 8-6 16-13 22z"
            fill={palette.primary}
            stroke={palette.surface}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <circle cx={15} cy={14} r={4.5} fill={palette.onPrimary} />
        </svg>
      );
    case 'position':
      return (
        <svg width={22} height={22} display="block" aria-hidden>
          <circle cx={11} cy={11} r={9} fill={POSITION_COLOR} stroke="white" strokeWidth={3} />
        </svg>
      );
  }
}

export function MapMarkerView({ marker, palette }: MapMarkerViewProps): ReactElement {
  const { kind, coordinates, label } = marker;
  return (
    <Marker
      latitude={coordinates.lat}
      longitude={coordinates.lng}
      anchor={kind === 'pin' ? 'bottom' : 'center'}
      style={markerStyle}
    >
      <MarkerSymbol marker={marker} palette={palette} />
      {label && (
        <span style={{ ...labelStyle, background: palette.surface, color: palette.text }}>
          {label}
        </span>
      )}
    </Marker>
  );
}
