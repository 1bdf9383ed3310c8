import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../assets/markers';
import { NativeMapView } from '../../src/device/NativeMapView';

jest.mock('react-native-maps', () => {
  class MockMapView extends require('react').Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: () => null, PROVIDER_GOOGLE: 'google' };
});

const BOUNDS = { south: 40, west: 4, north: 42, east: 8 };
const REGION = { latitude: 41, longitude: 6, latitudeDelta: 2, longitudeDelta: 4 };

test('an offline container is grey: an image on Android and a pin colour on iOS', () => {
  const marker = { id: 'a', lat: 41, lng: 6, label: 'A', icon: { kind: 'container', status: 'offline' } };
  render(<NativeMapView cameraBounds={BOUNDS} markers={[marker]} />);

  const { image, pinColor } = screen.UNSAFE_getByType(Marker).props;

  expect({ image, pinColor }).toEqual(
    Platform.OS === 'android' ? { image: MARKER_IMAGES.container_offline } : { pinColor: '#94A3B8' },
  );
});

test.each([
  [REGION, BOUNDS],
  [
    { ...REGION, longitude: -130, longitudeDelta: -240 },
    { ...BOUNDS, west: -190, east: -70 },
  ],
])('reports the region %j as the bounds %j', (region, expectedBounds) => {
  const onBoundsChange = jest.fn();
  render(<NativeMapView cameraBounds={BOUNDS} markers={[]} onBoundsChange={onBoundsChange} />);

  fireEvent(screen.UNSAFE_getByType(MapView), 'regionChangeComplete', region);

  expect(onBoundsChange).toHaveBeenCalledWith(expectedBounds);
});

test('moves the camera once the map is ready, when new bounds arrived earlier', () => {
  render(<NativeMapView cameraBounds={{ south: 0, west: 0, north: 1, east: 1 }} markers={[]} />);
  const map = screen.UNSAFE_getByType(MapView);
  const animateToRegion = jest.spyOn(map.instance, 'animateToRegion');

  screen.rerender(<NativeMapView cameraBounds={BOUNDS} markers={[]} />);
  fireEvent(map, 'mapReady');

  expect(animateToRegion.mock.calls).toEqual([[REGION]]);
});

test.each([
  ['press', [[{ lat: 41, lng: 6 }]]],
  ['marker-press', []],
])('a %s event calls onMapPress with %j', (action, expectedCalls) => {
  const onMapPress = jest.fn();
  render(<NativeMapView cameraBounds={BOUNDS} markers={[]} onMapPress={onMapPress} />);

  fireEvent.press(screen.UNSAFE_getByType(MapView), { nativeEvent: { action, coordinate: REGION } });

  expect(onMapPress.mock.calls).toEqual(expectedCalls);
});
