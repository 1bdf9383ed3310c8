import type { Position } from '@fillway/core';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_DEFAULT,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapMarkerProps,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { MARKER_IMAGES } from '../../assets/markers';
import { computeCenter } from '../components/map/mapBounds';
import type { MapBounds, MapMarker, MapViewProps, MarkerIcon } from '../components/map/mapTypes';
import { getMarkerAnchor, getMarkerName, getMarkerZIndex } from '../components/map/markerIcons';
import { STATUS_APPEARANCE } from '../constants/appearance';
import { accentColors } from '../constants/theme';
import { getMapProvider } from './buildSettings';

const WITHOUT_POINTS_OF_INTEREST = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function convertToRegion(bounds: MapBounds): Region {
  return {
    ...convertToLatLng(computeCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

function convertToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  // Android reports a negative delta for a view that crosses the antimeridian.
  const longitudeSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeSpan / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeSpan / 2,
  };
}

/**
 * Android keeps only the hue of pinColor and ignores icon. Google Maps on iOS redraws a marker with
 * an image on every frame, so containers use its own pin there and the other markers an icon.
 */
function getIconProps(icon: MarkerIcon): Partial<MapMarkerProps> {
  const image = MARKER_IMAGES[getMarkerName(icon)];
  const anchor = getMarkerAnchor(icon);
  if (Platform.OS === 'android') return { image, anchor };
  if (icon.kind === 'container') return { pinColor: accentColors[STATUS_APPEARANCE[icon.status].tone] };
  if (icon.kind === 'target') return { pinColor: accentColors.info };
  return getMapProvider() === 'google' ? { icon: image, anchor } : { image };
}

interface NativeMarkerProps {
  marker: MapMarker;
  onPress: MapViewProps['onMarkerPress'];
}

const NativeMarker = memo(function NativeMarker({ marker, onPress }: NativeMarkerProps) {
  return (
    <Marker
      coordinate={convertToLatLng(marker)}
      title={marker.label}
      zIndex={getMarkerZIndex(marker.icon)}
      onPress={() => onPress?.(marker.id)}
      stopPropagation
      {...getIconProps(marker.icon)}
    />
  );
});

export function NativeMapView(props: MapViewProps) {
  const { cameraBounds, markers, lines = [], isInteractive = false, userPosition } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialBounds] = useState(cameraBounds);

  useEffect(() => {
    if (isReady && cameraBounds !== initialBounds)
      mapRef.current?.animateToRegion(convertToRegion(cameraBounds));
  }, [isReady, cameraBounds, initialBounds]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press')
      props.onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={getMapProvider() === 'google' ? PROVIDER_GOOGLE : PROVIDER_DEFAULT}
      customMapStyle={WITHOUT_POINTS_OF_INTEREST}
      initialRegion={convertToRegion(initialBounds)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={Boolean(userPosition)}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onRegionChangeComplete={(region) => props.onBoundsChange?.(convertToBounds(region))}
    >
      {lines.map(({ id, path, color }) => (
        <Polyline key={id} coordinates={path.map(convertToLatLng)} strokeColor={color} strokeWidth={4} />
      ))}
      {markers.map((marker) => (
        // A native marker cannot change between a pin and an image, so a new icon remounts it.
        <NativeMarker
          key={`${marker.id}:${getMarkerName(marker.icon)}`}
          marker={marker}
          onPress={props.onMarkerPress}
        />
      ))}
    </MapView>
  );
}
