import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useIsFocused } from 'expo-router';
import { createRef } from 'react';
import { Image, PixelRatio, Platform, View } from 'react-native';
import MapView, { Polygon, Polyline } from 'react-native-maps';
import { captureRef } from 'react-native-view-shot';

import { convertToBounds, convertToRegion } from './mapRegion';
import { NativeMapView } from './NativeMapView';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class MockMapView extends Component {
    animateToRegion = jest.fn();
    takeSnapshot = jest.fn(async () => 'file:///cache/snapshot.png');
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

const BOUNDS = { west: 13, south: 52, east: 14, north: 53 };
const REGION = { latitude: 52.5, longitude: 13.5, latitudeDelta: 1, longitudeDelta: 1 };
const POSITION = { latitude: 52.5, longitude: 13.4 };
const STROKE = { positions: [POSITION], strokeColor: '#22c55e', strokeWidth: 2 };
const TERRITORY = { ...STROKE, type: 'polygon', key: 'territory', fillColor: '#22c55e99', zIndex: 0 };
const GAP = { ...STROKE, type: 'polyline', key: 'gap', isDashed: true, zIndex: 1 };

function createMap(props) {
  return (
    <NativeMapView
      accessibilityLabel="Map"
      mapStyle="light"
      cameraBounds={BOUNDS}
      padding={{ top: 0, right: 0, bottom: 120, left: 0 }}
      overlays={[TERRITORY, GAP]}
      isInteractive
      onViewportChange={jest.fn()}
      {...props}
    />
  );
}

const getNativeMap = () => screen.UNSAFE_getByType(MapView);

beforeEach(() => useIsFocused.mockReturnValue(true));

test('a polygon keeps its positions and fill', () => {
  render(createMap());
  expect(screen.UNSAFE_getByType(Polygon).props).toMatchObject({
    coordinates: [POSITION],
    fillColor: '#22c55e99',
  });
});

test('a dashed polyline gets a dash pattern', () => {
  render(createMap());
  expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toHaveLength(2);
});

test('the padding reaches the provider, which places its logo by it', () => {
  render(createMap());
  expect(getNativeMap().props.mapPadding.bottom).toBe(120);
});

test.each([
  ['new', [TERRITORY, { ...TERRITORY, key: 'added' }]],
  ['recoloured', [{ ...TERRITORY, fillColor: '#22c55e33' }]],
])('%s territory remounts the overlays above it', (_, territory) => {
  render(createMap());
  const polyline = screen.UNSAFE_getByType(Polyline);
  screen.rerender(createMap({ overlays: [...territory, GAP] }));
  expect(screen.UNSAFE_getByType(Polyline) === polyline).toBe(false);
});

test('the dark style is muted and has no points of interest', () => {
  render(createMap({ mapStyle: 'dark' }));
  const googleRules = [
    { elementType: 'geometry', stylers: [{ color: '#0b1220' }] },
    { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  ];
  expect(getNativeMap().props).toMatchObject(
    Platform.select({
      ios: { mapType: 'mutedStandard', userInterfaceStyle: 'dark', showsPointsOfInterests: false },
      android: { mapType: 'standard', customMapStyle: expect.arrayContaining(googleRules) },
    }),
  );
});

test('the satellite style selects imagery', () => {
  render(createMap({ mapStyle: 'satellite' }));
  expect(getNativeMap().props.mapType).toBe('satellite');
});

test('a press reports its position', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  getNativeMap().props.onPress({ nativeEvent: { action: 'press', coordinate: POSITION } });
  expect(onPress).toHaveBeenCalledWith(POSITION);
});

test('a press that bubbles up from a polygon is ignored', () => {
  const onPress = jest.fn();
  render(createMap({ onPress }));
  getNativeMap().props.onPress({ nativeEvent: { action: 'polygon-press', coordinate: POSITION } });
  expect(onPress).not.toHaveBeenCalled();
});

test('the end of a pan reports the viewport', () => {
  const onViewportChange = jest.fn();
  render(createMap({ onViewportChange }));
  act(() => getNativeMap().props.onRegionChangeComplete(REGION));
  expect(onViewportChange).toHaveBeenCalledWith(BOUNDS);
});

test('camera bounds that arrive before the map is ready are applied once it is', () => {
  render(createMap());
  screen.rerender(createMap({ cameraBounds: { ...BOUNDS, west: 12 } }));
  act(() => getNativeMap().props.onMapReady());
  expect(getNativeMap().instance.animateToRegion.mock.calls).toEqual([
    [{ ...REGION, longitude: 13, longitudeDelta: 2 }, 500],
  ]);
});

test('a ready map counts as loaded, without waiting for tiles', () => {
  const onLoad = jest.fn();
  render(createMap({ onLoad }));
  act(() => getNativeMap().props.onMapReady());
  expect(onLoad).toHaveBeenCalledTimes(1);
});

describe('on a covered screen', () => {
  const PANNED_REGION = { ...REGION, latitude: 48.5 };

  function setIsFocused(isFocused, props) {
    useIsFocused.mockReturnValue(isFocused);
    screen.rerender(createMap(props));
  }

  beforeEach(() => {
    render(createMap());
    act(() => getNativeMap().props.onRegionChangeComplete(PANNED_REGION));
    setIsFocused(false);
  });

  if (Platform.OS === 'ios') {
    test('the map stays mounted', () => {
      expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(1);
    });
  } else {
    test('the map is unmounted', () => {
      expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(0);
    });

    test('the map returns at its last viewport', () => {
      setIsFocused(true);
      act(() => getNativeMap().props.onMapReady());
      expect(getNativeMap().instance.animateToRegion.mock.calls).toEqual([[PANNED_REGION, 0]]);
    });

    test('new camera bounds replace the last viewport', () => {
      setIsFocused(true, { cameraBounds: { ...BOUNDS } });
      expect(getNativeMap().props.initialRegion).toEqual(REGION);
    });
  }
});

describe('on the antimeridian', () => {
  test("a region's centre is wrapped", () => {
    expect(convertToRegion({ ...BOUNDS, west: 179, east: 183 }).longitude).toBe(-179);
  });

  test("Android's negative longitude delta becomes the real width", () => {
    expect(convertToBounds({ ...REGION, longitude: 180, longitudeDelta: -358 })).toMatchObject({
      west: 179,
      east: 181,
    });
  });
});

describe('capturing', () => {
  async function startCapture() {
    const ref = createRef();
    render(createMap({ ref }));
    let capture;
    await act(async () => void (capture = ref.current.captureImage(1080)));
    return { capture };
  }

  beforeEach(() =>
    captureRef
      .mockReset()
      .mockResolvedValue(Platform.select({ ios: '/tmp/map.png', android: 'file:///tmp/map.png' })),
  );

  if (Platform.OS === 'ios') {
    test('asks for the size in points', async () => {
      await startCapture();
      const size = 1080 / PixelRatio.get();
      expect(captureRef).toHaveBeenCalledWith(expect.anything(), {
        format: 'png',
        width: size,
        height: size,
      });
    });

    test('turns the path into a file URI', async () => {
      const { capture } = await startCapture();
      expect(await capture).toBe('file:///tmp/map.png');
    });
  } else {
    test("waits until the provider's snapshot is shown", async () => {
      await startCapture();
      expect(screen.UNSAFE_getByType(Image).props.source).toEqual({ uri: 'file:///cache/snapshot.png' });
      expect(captureRef).not.toHaveBeenCalled();
    });

    test('asks for the size in pixels', async () => {
      await startCapture();
      await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'load'));
      expect(captureRef).toHaveBeenCalledWith(expect.anything(), {
        format: 'png',
        width: 1080,
        height: 1080,
      });
    });

    test('leaves out the live map, which would be drawn over the caption', async () => {
      await startCapture();
      await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'load'));
      const [viewRef] = captureRef.mock.lastCall;
      const capturedView = screen.UNSAFE_getAllByType(View).find((view) => view.instance === viewRef.current);
      expect(capturedView.findAllByType(MapView)).toHaveLength(0);
    });

    test('a snapshot that fails to load rejects and uncovers the live map', async () => {
      const { capture } = await startCapture();
      const rejection = expect(capture).rejects.toThrow('load snapshot');
      await act(async () => fireEvent(screen.UNSAFE_getByType(Image), 'error'));
      await rejection;
      expect(screen.UNSAFE_queryByType(Image)).toBeNull();
    });
  }
});
