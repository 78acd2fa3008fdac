// Each loader takes a connection and clean records, sync or async, and is one transaction.

export { loadAreas, loadDestinations, loadPlaces } from './load/destinations.js';
export { loadExchangeRates } from './load/exchangeRates.js';
export { loadSourceHotels, loadTips } from './load/byHotel.js';
export { loadHotels } from './load/hotels.js';
