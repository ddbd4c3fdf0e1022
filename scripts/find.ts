import {findPlaces} from '@/model/search/findPlaces';
import {fromCaller} from '@scripts/lib/fromCaller';
import {indexFolder} from '@scripts/lib/indexFolder';

const USAGE = `Usage: npm run -s find -- TILES TEXT
TILES is a folder of vector tiles, as Z/X/Y.pbf.`;

const find = async ([folder, ...words]: string[]) => {
  if (words.length === 0) throw new Error(USAGE);
  const index = await indexFolder(fromCaller(folder), path =>
    console.error(`Skipped a damaged tile: ${path}`),
  );
  const places = await findPlaces(index, words.join(' '));
  const rounded = (degrees: number) => Number(degrees.toFixed(6));
  console.log(
    JSON.stringify(
      places.map(({name, lat, lon, kind, eleM}) => ({
        name,
        lat: rounded(lat),
        lon: rounded(lon),
        kind,
        eleM,
      })),
    ),
  );
};

find(process.argv.slice(2)).catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
