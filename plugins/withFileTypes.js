/** What "Open with" offers the app for. `types` are the media types in use. */
const FILE_TYPES = [
  {
    id: 'com.topografix.gpx',
    name: 'GPX',
    extension: 'gpx',
    base: 'public.xml',
    types: ['application/gpx+xml', 'application/gpx', 'application/x-gpx+xml'],
  },
  {
    id: 'com.google.earth.kml',
    name: 'KML',
    extension: 'kml',
    base: 'public.xml',
    types: ['application/vnd.google-earth.kml+xml'],
  },
  {
    id: 'com.google.earth.kmz',
    name: 'KMZ',
    extension: 'kmz',
    base: 'public.data',
    types: ['application/vnd.google-earth.kmz'],
  },
  {
    id: 'public.geojson',
    name: 'GeoJSON',
    extension: 'geojson',
    base: 'public.json',
    types: ['application/geo+json', 'application/vnd.geo+json'],
  },
  {
    id: 'com.garmin.gdb',
    name: 'Garmin GDB',
    extension: 'gdb',
    base: 'public.data',
    types: [],
  },
  {
    id: 'com.mapbox.mbtiles',
    name: 'MBTiles',
    extension: 'mbtiles',
    base: 'public.data',
    types: [
      'application/vnd.mapbox.mbtiles',
      'application/vnd.sqlite3',
      'application/x-sqlite3',
    ],
  },
];

// Android knows few of those types, and mail and file apps give these instead,
// under an address that need not show the file's name.
const GENERAL_TYPES = [
  'application/octet-stream',
  'application/xml',
  'text/xml',
  'application/json',
  'application/zip',
];

const openWith = data => ({action: 'VIEW', category: ['DEFAULT'], data});

const intentFilters = [
  openWith([
    {scheme: 'content'},
    ...[...FILE_TYPES.flatMap(type => type.types), ...GENERAL_TYPES].map(
      mimeType => ({mimeType}),
    ),
  ]),
  openWith([
    {scheme: 'content', host: '*', mimeType: '*/*'},
    // A pattern does not backtrack, so each earlier dot needs one of its own.
    ...FILE_TYPES.flatMap(({extension}) =>
      [1, 2, 3].map(dots => ({
        pathPattern: '.*\\\\.'.repeat(dots) + extension,
      })),
    ),
  ]),
];

const documentTypes = {
  // iOS then hands over a copy, which needs no security scope to read.
  LSSupportsOpeningDocumentsInPlace: false,
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: 'Tracks, places and maps',
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      LSItemContentTypes: [
        ...FILE_TYPES.map(type => type.id),
        'public.json',
        'public.zip-archive',
      ],
    },
  ],
  UTImportedTypeDeclarations: FILE_TYPES.map(type => ({
    UTTypeIdentifier: type.id,
    UTTypeDescription: type.name,
    UTTypeConformsTo: [type.base],
    UTTypeTagSpecification: {
      'public.filename-extension': [type.extension],
      'public.mime-type': type.types,
    },
  })),
};

module.exports = config => ({
  ...config,
  android: {
    ...config.android,
    intentFilters: [...(config.android?.intentFilters ?? []), ...intentFilters],
  },
  ios: {...config.ios, infoPlist: {...config.ios?.infoPlist, ...documentTypes}},
});
