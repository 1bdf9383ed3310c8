import { useEffect, useMemo, useRef, useState } from 'react';
import { Image, Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { MARKER_IMAGES } from '../../../client/assets/markers';
import type { MapMarker, MapViewProps } from '../../../client/src/components/map/mapTypes';
import {
  getMarkerAnchor,
  getMarkerName,
  getMarkerZIndex,
} from '../../../client/src/components/map/markerIcons';
import { MARKER_SIZES } from '../../src/assets/markerDrawings';
import { createProjection, fitCamera, type MapCamera, type Point } from './mapCamera';
import { StreetGrid } from './StreetGrid';

/** Applies until the first layout event, which Jest never sends. */
const INITIAL_SIZE = { width: 350, height: 350 };
const TAP_TOLERANCE_PX = 6;

function DrawnMarker({ marker, pixel, onPress }: { marker: MapMarker; pixel: Point; onPress: () => void }) {
  const size = MARKER_SIZES[marker.icon.kind];
  const anchor = getMarkerAnchor(marker.icon);
  return (
    <Pressable
      role="button"
      aria-label={marker.label}
      testID="map-marker"
      onPress={onPress}
      style={[
        styles.marker,
        {
          left: pixel.x - size.width * anchor.x,
          top: pixel.y - size.height * anchor.y,
          zIndex: getMarkerZIndex(marker.icon),
        },
      ]}
    >
      <Image source={MARKER_IMAGES[getMarkerName(marker.icon)]} style={size} />
    </Pressable>
  );
}

/** Stands in for react-native-maps. Drag to pan, and turn the mouse wheel to zoom. */
export function DrawnMapView(props: MapViewProps) {
  const { cameraBounds, markers, lines = [], isInteractive = false, userPosition, onBoundsChange } = props;
  // A whole-degree origin gives every screen the same streets at a position.
  const [origin] = useState({ lat: Math.round(cameraBounds.north), lng: Math.round(cameraBounds.west) });
  const [size, setSize] = useState(INITIAL_SIZE);
  const [userCamera, setUserCamera] = useState<{ cameraBounds: object; camera: MapCamera } | null>(null);
  const fittedCamera = useMemo(() => fitCamera(origin, cameraBounds, size), [origin, cameraBounds, size]);
  const camera = userCamera?.cameraBounds === cameraBounds ? userCamera.camera : fittedCamera;
  const { getPixel, getPosition } = useMemo(
    () => createProjection(origin, camera, size),
    [origin, camera, size],
  );
  const dragStart = useRef({ pageX: 0, pageY: 0, camera });

  useEffect(() => {
    const topLeft = getPosition({ x: 0, y: 0 });
    const bottomRight = getPosition({ x: size.width, y: size.height });
    onBoundsChange?.({
      north: topLeft.lat,
      west: topLeft.lng,
      south: bottomRight.lat,
      east: bottomRight.lng,
    });
  }, [getPosition, size, onBoundsChange]);

  function moveCamera(changes: Partial<MapCamera>) {
    if (isInteractive) setUserCamera({ cameraBounds, camera: { ...camera, ...changes } });
  }

  function handleDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const start = dragStart.current;
    moveCamera({
      x: start.camera.x - (pageX - start.pageX) * camera.metersPerPixel,
      y: start.camera.y - (pageY - start.pageY) * camera.metersPerPixel,
    });
  }

  function handleRelease({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    const isTap =
      Math.hypot(pageX - dragStart.current.pageX, pageY - dragStart.current.pageY) < TAP_TOLERANCE_PX;
    if (isTap) props.onMapPress?.(getPosition({ x: locationX, y: locationY }));
  }

  // react-native-web forwards onWheel, which React Native's types lack.
  const browserProps = {
    onWheel: ({ deltaY }: { deltaY: number }) =>
      moveCamera({
        metersPerPixel: Math.min(200, Math.max(0.1, camera.metersPerPixel * 2 ** (deltaY / 300))),
      }),
  };
  const userPixel = userPosition ? getPixel(userPosition) : null;

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      // A screen that is covered by another reports a size of zero.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
      onStartShouldSetResponder={() => isInteractive}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        dragStart.current = { pageX, pageY, camera };
      }}
      onResponderMove={handleDrag}
      onResponderRelease={handleRelease}
      {...browserProps}
    >
      <Svg {...size}>
        <StreetGrid camera={camera} size={size} />
        {lines.map(({ id, path, color }) => (
          <Polyline
            key={id}
            points={path
              .map(getPixel)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {userPixel && <Circle cx={userPixel.x} cy={userPixel.y} r={18} fill="#3B82F6" opacity={0.2} />}
        {userPixel && (
          <Circle cx={userPixel.x} cy={userPixel.y} r={7.5} fill="#3B82F6" stroke="#FFFFFF" strokeWidth={3} />
        )}
      </Svg>
      {markers.map((marker) => (
        <DrawnMarker
          key={marker.id}
          marker={marker}
          pixel={getPixel(marker)}
          onPress={() => props.onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', userSelect: 'none' },
  marker: { position: 'absolute' },
});
