import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform, Text } from 'react-native';

import { createDeviceMapView } from './MapView';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createMock = (testID) =>
    class MockMapComponent extends Component {
      animateToRegion = mockAnimateToRegion;
      redraw = mockRedraw;
      render() {
        return <View testID={testID} {...this.props} />;
      }
    };
  return {
    __esModule: true,
    default: createMock('map'),
    Marker: createMock('marker'),
    Polyline: createMock('line'),
    UrlTile: createMock('tiles'),
  };
});

const isAndroid = Platform.OS === 'android';
const REGION = { lat: 39, lng: -104, latSpan: 2, lngSpan: 3 };
const NATIVE_REGION = { latitude: 39, longitude: -104, latitudeDelta: 2, longitudeDelta: 3 };
const PIN = {
  id: 'truck',
  coordinates: { lat: 39, lng: -104 },
  label: 'Truck 12, just now',
  content: <Text>Truck 12</Text>,
  width: 120,
  height: 60,
  anchorY: 1,
  zIndex: 2,
  onPress: jest.fn(),
};

function createMapView({ mapboxToken = 'pk.test', hasAndroidGoogleMapsKey = true } = {}) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = mapboxToken;
  Constants.expoConfig.extra = { hasAndroidGoogleMapsKey };
  return createDeviceMapView();
}

/** Resolves with a function that rerenders the map with changed props. */
async function renderMap(props = {}) {
  const MapView = createMapView();
  const createElement = (changes) => (
    <MapView imagery="streets" region={REGION} pins={[PIN]} {...props} {...changes} />
  );
  await render(createElement({}));
  jest.clearAllMocks();
  return (changes) => screen.rerender(createElement(changes));
}

function emitMapEvent(name, ...eventArguments) {
  return fireEvent(screen.getByTestId('map'), name, ...eventArguments);
}

describe('createDeviceMapView', () => {
  it('returns null without a Mapbox token', () => {
    expect(createMapView({ mapboxToken: '' })).toBeNull();
  });

  it('requires a Google Maps key on Android only', () => {
    expect(createMapView({ hasAndroidGoogleMapsKey: false }) === null).toBe(isAndroid);
  });
});

describe('tiles', () => {
  it('requests Mapbox tiles of the pixel size that it declares', async () => {
    await renderMap();

    expect(screen.getByTestId('tiles').props).toMatchObject({
      urlTemplate:
        'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}?access_token=pk.test',
      tileSize: 512,
    });
  });

  it('uses mapType none on Android only', async () => {
    await renderMap();

    expect(screen.getByTestId('map')).toHaveProp('mapType', isAndroid ? 'none' : 'standard');
  });

  it("replaces the content of Apple's map", async () => {
    await renderMap();

    expect(screen.getByTestId('tiles')).toHaveProp('shouldReplaceMapContent', true);
  });
});

describe('markers', () => {
  it('wraps the content in a fixed-size view that cannot be flattened', async () => {
    await renderMap();

    expect(screen.getByLabelText(PIN.label).props).toMatchObject({
      collapsable: false,
      style: { width: 120, height: 60 },
    });
  });

  it('anchors a pin at its bottom on both platforms', async () => {
    await renderMap();

    expect(screen.getByTestId('marker').props).toMatchObject({
      anchor: { x: 0.5, y: 1 },
      centerOffset: { x: 0, y: -30 },
    });
  });

  it.each([
    ['Truck 12, 5 min ago', 1],
    [PIN.label, 0],
  ])('redraws for the next label %j %i times', async (label, expectedCount) => {
    const rerenderMap = await renderMap();

    await rerenderMap({ pins: [{ ...PIN, label }] });

    expect(mockRedraw).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('camera', () => {
  it('stays when a pin moves', async () => {
    const rerenderMap = await renderMap();
    await emitMapEvent('mapReady');

    await rerenderMap({ pins: [{ ...PIN, coordinates: { lat: 45, lng: -90 } }] });

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('moves to a new region once the map is ready', async () => {
    const rerenderMap = await renderMap();
    await rerenderMap({ region: { ...REGION, lat: 41 } });
    mockAnimateToRegion.mockClear();

    await emitMapEvent('mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 41 }]]);
  });

  it('reports the visible region after a move', async () => {
    const onRegionChange = jest.fn();
    await renderMap({ onRegionChange });

    await emitMapEvent('regionChangeComplete', NATIVE_REGION);

    expect(onRegionChange).toHaveBeenCalledWith(REGION);
  });
});
