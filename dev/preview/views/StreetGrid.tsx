import { useColorScheme } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
import type { MapCamera, Size } from './mapCamera';

const BLOCK_METERS = 110;
const BLOCKS_PER_DISTRICT = 6;
const DISTRICT_METERS = BLOCK_METERS * BLOCKS_PER_DISTRICT;
const MAX_DRAWN_METERS_PER_PIXEL = 60;

const PALETTES = {
  light: {
    land: '#E9EDF1',
    park: '#C9E9CF',
    water: '#B9DBF4',
    street: '#FAFBFC',
    avenue: '#FFFFFF',
    kerb: '#D3DAE3',
  },
  dark: {
    land: '#141D2D',
    park: '#15302A',
    water: '#10294A',
    street: '#222E43',
    avenue: '#33425C',
    kerb: '#101826',
  },
};

function listDistrictIndexes(centerMeters: number, spanMeters: number): number[] {
  const firstIndex = Math.floor((centerMeters - spanMeters / 2) / DISTRICT_METERS);
  return Array.from(
    { length: Math.ceil(spanMeters / DISTRICT_METERS) + 1 },
    (_, offset) => firstIndex + offset,
  );
}

/** SVG paths in metres. A hash of each district's indexes decides where its park or pond lies. */
function buildLayers(camera: MapCamera, size: Size) {
  const layers = { streets: '', avenues: '', parks: '', ponds: '' };
  for (const column of listDistrictIndexes(camera.x, size.width * camera.metersPerPixel)) {
    for (const row of listDistrictIndexes(camera.y, size.height * camera.metersPerPixel)) {
      const left = column * DISTRICT_METERS - camera.x;
      const top = row * DISTRICT_METERS - camera.y;
      const hash = Math.abs((column * 73_856_093) ^ (row * 19_349_663)) % 997;
      layers.avenues += `M${left} ${top}h${DISTRICT_METERS}M${left} ${top}v${DISTRICT_METERS}`;
      if ((column - row) % 5 === 0) layers.avenues += `M${left} ${top}l${DISTRICT_METERS} ${DISTRICT_METERS}`;
      for (let offset = BLOCK_METERS; offset < DISTRICT_METERS; offset += BLOCK_METERS) {
        layers.streets += `M${left} ${top + offset}h${DISTRICT_METERS}M${left + offset} ${top}v${DISTRICT_METERS}`;
      }
      const width = (1 + (hash % 3)) * BLOCK_METERS;
      const height = (1 + (hash % 2)) * BLOCK_METERS;
      const area = `M${left + (hash % 4) * BLOCK_METERS} ${top + (hash % 5) * BLOCK_METERS}h${width}v${height}h${-width}z`;
      if (hash % 7 === 0) layers.ponds += area;
      else if (hash % 7 < 4) layers.parks += area;
    }
  }
  return layers;
}

/** An invented city, drawn in place of map tiles. */
export function StreetGrid({ camera, size }: { camera: MapCamera; size: Size }) {
  const palette = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const { metersPerPixel } = camera;
  const land = <Rect {...size} fill={palette.land} />;
  if (metersPerPixel > MAX_DRAWN_METERS_PER_PIXEL) return land;

  const layers = buildLayers(camera, size);
  const avenueWidth = Math.max(20, 2.5 * metersPerPixel);
  return (
    <>
      {land}
      <G
        transform={`translate(${size.width / 2} ${size.height / 2}) scale(${1 / metersPerPixel})`}
        fill="none"
      >
        <Path
          d={layers.streets}
          stroke={palette.street}
          strokeWidth={11}
          opacity={Math.min(1, 8 / metersPerPixel)}
        />
        <Path d={layers.parks} fill={palette.park} stroke={palette.street} strokeWidth={11} />
        <Path d={layers.ponds} fill={palette.water} stroke={palette.street} strokeWidth={11} />
        <Path d={layers.avenues} stroke={palette.kerb} strokeWidth={avenueWidth + 1.5 * metersPerPixel} />
        <Path d={layers.avenues} stroke={palette.avenue} strokeWidth={avenueWidth} />
      </G>
    </>
  );
}
