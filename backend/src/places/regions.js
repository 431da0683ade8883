// A municipality's INE code starts with the number of its province: this list's position, from 1.
// prettier-ignore
const PROVINCES = [
  'Álava;Araba', 'Albacete', 'Alicante;Costa Blanca', 'Almería', 'Ávila', 'Badajoz', 'Illes Balears',
  'Barcelona;Bcn', 'Burgos', 'Cáceres', 'Cádiz', 'Castellón;Castelló', 'Ciudad Real', 'Córdoba',
  'A Coruña', 'Cuenca', 'Girona;Costa Brava', 'Granada', 'Guadalajara', 'Gipuzkoa;Guipúzcoa',
  'Huelva', 'Huesca', 'Jaén', 'León', 'Lleida', 'La Rioja', 'Lugo', 'Madrid', 'Málaga;Costa del Sol',
  'Murcia', 'Navarra', 'Ourense', 'Asturias', 'Palencia', 'Las Palmas;Islas Canarias', 'Pontevedra',
  'Salamanca', 'Santa Cruz de Tenerife;Islas Canarias', 'Cantabria', 'Segovia', 'Sevilla', 'Soria',
  'Tarragona;Costa Dorada', 'Teruel', 'Toledo', 'Valencia', 'Valladolid', 'Bizkaia;Vizcaya', 'Zamora',
  'Zaragoza', 'Ceuta', 'Melilla',
].map((names) => names.split(';'));

// Visitors name the island, never its province. The first box that holds a point wins.
const ISLANDS = [
  { name: 'Mallorca', south: 39.1, west: 2.2, north: 40.1, east: 3.6 },
  { name: 'Menorca', south: 39.7, west: 3.7, north: 40.2, east: 4.4 },
  { name: 'Ibiza', south: 38.82, west: 1.1, north: 39.2, east: 1.7 },
  { name: 'Formentera', south: 38.6, west: 1.3, north: 38.82, east: 1.7 },
  { name: 'Tenerife', south: 27.9, west: -17, north: 28.7, east: -16 },
  { name: 'Gran Canaria', south: 27.6, west: -15.9, north: 28.3, east: -15.3 },
  { name: 'Lanzarote', south: 28.8, west: -14, north: 29.5, east: -13.3 },
  { name: 'Fuerteventura', south: 28, west: -14.6, north: 28.8, east: -13.7 },
  { name: 'La Palma', south: 28.4, west: -18.1, north: 28.9, east: -17.6 },
  { name: 'La Gomera', south: 27.9, west: -17.4, north: 28.3, east: -17 },
  { name: 'El Hierro', south: 27.6, west: -18.2, north: 27.9, east: -17.8 },
];

/** The province of a municipality code or of a postcode: both start with its number. */
export const provinceOf = (code) => Math.floor(Number(code) / 1000);

/** A province's names, the one to show first. */
export const provinceNames = (municipalityCode) =>
  PROVINCES[provinceOf(municipalityCode) - 1] ?? [];

/** The name of the island that a point is on, or undefined. */
export const islandAt = ({ lat, lng }) =>
  ISLANDS.find(
    ({ south, west, north, east }) => lat >= south && lat < north && lng >= west && lng < east,
  )?.name;
