/**
 * Islands and coasts that travellers ask for by name, under the towns where they stay. GeoNames'
 * list of towns has none of them, so "Bali" would otherwise find a suburb of Kolkata.
 */
export const HOLIDAY_REGIONS = {
  'Adeje, ES': ['Tenerife'],
  'Albufeira, PT': ['Algarve'],
  'Arrecife, ES': ['Lanzarote'],
  'Calangute, IN': ['Goa'],
  'Chaniá, GR': ['Crete'],
  'Como, IT': ['Lake Como'],
  'Corralejo, ES': ['Fuerteventura'],
  'Firá, GR': ['Santorini'],
  'Göreme, TR': ['Cappadocia'],
  'Honolulu, US': ['Oahu', 'Waikiki'],
  'Irákleion, GR': ['Crete'],
  'Kīhei, US': ['Maui'],
  'Kuta, ID': ['Bali'],
  'Lahaina, US': ['Maui'],
  'Lihue, US': ['Kauai'],
  'Maó, ES': ['Menorca', 'Minorca'],
  'Marbella, ES': ['Costa del Sol'],
  'Maspalomas, ES': ['Gran Canaria'],
  'Nice, FR': ['French Riviera', "Côte d'Azur"],
  'Palma, ES': ['Mallorca', 'Majorca'],
  'Playa del Carmen, MX': ['Riviera Maya'],
  'Positano, IT': ['Amalfi Coast'],
  'Sirmione, IT': ['Lake Garda'],
  'South Lake Tahoe, US': ['Lake Tahoe'],
  'Ubud, ID': ['Bali'],
};
