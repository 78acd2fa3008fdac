import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SETTINGS } from '../../lib/settings';
import AreaPicker from '../areas/AreaPicker';
import { Text } from '../ui';
import HotelMap from './HotelMap';
import ResultsMap from './ResultsMap';

jest.mock('expo-router', () => ({ useRouter: jest.fn() }));
jest.useFakeTimers();

const CENTRE = { lat: 48.85, lon: 2.35 };
const nativeCalls = { animateToRegion: jest.fn(), redraw: jest.fn() };
const offline = new QueryClient({ defaultOptions: { queries: { enabled: false } } });

const show = (element) =>
  render(element, {
    wrapper: (props) => <QueryClientProvider client={offline} {...props} />,
    createNodeMock: () => nativeCalls,
  });
const mapView = () => screen.UNSAFE_getByType('MapView');
const pressGround = (latitude, longitude, action) =>
  fireEvent.press(mapView(), { nativeEvent: { action, coordinate: { latitude, longitude } } });

const row = (name, lat, lon, euros, score) => ({
  hotel: { id: name, name, lat, lon, distanceKm: 1 },
  offer: { shown: { total: euros * 100, currency: 'EUR' } },
  match: score ? { score, matches: score >= 70 } : null,
});
const resultsMap = (rows, centre = CENTRE) => (
  <ResultsMap
    rows={rows}
    destination={{ type: 'city', name: 'Paris', areas: [], centres: [centre], radiusKm: 10 }}
    renderPreview={({ hotel }) => <Text>{`Preview of ${hotel.name}`}</Text>}
  />
);
const NORTH = row('North', 48.88, 2.35, 300, 96);
const ONE_SPOT = [row('Tower', 48.82, 2.35, 250), row('Annexe', 48.82, 2.35, 120)];

afterEach(() => {
  jest.clearAllMocks();
  SETTINGS.hasMapsKey[Platform.OS] = true;
});

test('ten polls leave the camera and the markers in place, and repaint only a changed price', () => {
  const polled = (euros) => [NORTH, row('South', 48.82, 2.35, euros)];
  show(resultsMap(polled(200)));
  act(() => jest.runOnlyPendingTimers());
  const { initialRegion, provider } = mapView().props;
  const north = screen.getByLabelText('North, €300 total, match score 96, Matches you');

  for (let poll = 1; poll <= 10; poll += 1) {
    const rows = [...polled(200 - poll), row('Late', 48.85, 2.36, 90)];
    screen.rerender(resultsMap(poll % 2 ? rows.reverse() : rows));
    expect(screen.getByLabelText(/^North/) === north).toBe(true);
    expect(north.props.tracksViewChanges).toBe(false);
    const south = screen.getByLabelText(`South, €${200 - poll} total`);
    expect(south.props.tracksViewChanges).toBe(true);
    act(() => jest.runOnlyPendingTimers());
    expect(south.props.tracksViewChanges).toBe(false);
  }
  expect(provider).toBe('google');
  expect(mapView().props.initialRegion).toEqual(initialRegion);
  expect(nativeCalls.animateToRegion).not.toHaveBeenCalled();
});

test.each([
  ["Google's map", true],
  ['the drawn map, in a build without a key', false],
])('two hotels on one point can both be chosen on %s', (_, hasKey) => {
  SETTINGS.hasMapsKey[Platform.OS] = hasKey;
  show(resultsMap([NORTH, ...ONE_SPOT]));
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Number(hasKey));
  if (!hasKey) {
    const layout = { width: 390, height: 600 };
    fireEvent(screen.getByTestId('drawn-map'), 'layout', { nativeEvent: { layout } });
  }

  fireEvent.press(screen.getByLabelText('2 hotels from €120 total'));
  expect(screen.getByText('Preview of Annexe')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Next hotel here' }));
  expect(screen.getByText('Preview of Tower')).toBeOnTheScreen();
});

test("a preview survives its marker's press reaching the map, and closes on the ground", () => {
  show(resultsMap([NORTH]));
  fireEvent.press(screen.getByLabelText(/^North/));
  pressGround(48.88, 2.35, 'marker-press');
  expect(screen.getByText('Preview of North')).toBeOnTheScreen();
  pressGround(48.86, 2.35);
  expect(screen.queryByText('Preview of North')).toBeNull();
});

test('a cluster that zooming can part is zoomed to', () => {
  show(resultsMap([NORTH, row('A', 48.82, 2.35, 99), row('B', 48.822, 2.35, 140)]));
  fireEvent.press(screen.getByLabelText('2 hotels from €99 total'));
  const [region] = nativeCalls.animateToRegion.mock.lastCall;
  expect(region.latitude).toBeCloseTo(48.821, 5);
  expect(region.latitudeDelta).toBeLessThan(0.003);
});

test('hotels on both sides of the date line share one close view', () => {
  const rows = [row('West', -16.8, 179.99, 100), row('East', -16.8, -179.99, 110)];
  show(resultsMap(rows, { lat: -16.8, lon: 179.995 }));
  expect(mapView().props.initialRegion.longitudeDelta).toBeLessThan(0.03);
  expect(screen.getAllByLabelText(/^(West|East), €/)).toHaveLength(2);
});

test('each part of an area is a polygon with its holes, and a press in a hole picks nothing', () => {
  const square = (lon, half) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([x, y]) => [lon + x * half, 48.85 + y * half]);
  const coordinates = [[square(2.35, 0.02), square(2.35, 0.005)], [square(2.4, 0.01)]];
  const polygon = { type: 'MultiPolygon', coordinates };
  const area = { id: 'ring', name: 'Ring', lat: 48.86, lon: 2.35, hotelCount: 4, polygon };
  const city = { ...CENTRE, id: 'city', name: 'Paris', hotelCount: 9, areas: [area] };
  show(<AreaPicker city={city} initialIds={[]} verb="Choose" />);

  const parts = screen.UNSAFE_getAllByType('Polygon');
  expect(parts.map(({ props }) => props.holes.length)).toEqual([1, 0]);
  expect(parts[1].props.coordinates[0].longitude).toBeCloseTo(2.39);
  const { fillColor } = parts[0].props;

  pressGround(48.85, 2.35);
  expect(screen.getByRole('checkbox', { name: /Whole city/ })).toBeChecked();
  pressGround(48.85, 2.4);
  expect(screen.getByRole('checkbox', { name: /Ring/ })).toBeChecked();
  expect(parts[0].props.fillColor).not.toBe(fillColor);
});

test("a hotel's map is one picture that marks the hotel and the place searched", () => {
  show(<HotelMap hotel={NORTH.hotel} centre={{ ...CENTRE, name: 'Notre-Dame' }} />);
  expect(screen.getByRole('img', { name: 'Map of North, 3.3 km from Notre-Dame' })).toBeVisible();
  const marked = screen.UNSAFE_getAllByType('Marker').map(({ props }) => props.coordinate.latitude);
  expect(marked).toEqual([48.88, 48.85]);
});
