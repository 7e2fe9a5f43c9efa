// Outlines of one half of a body that is 200 units tall, with x measured from its centre line.
import { type Muscle, MUSCLES } from './exercise';

type Polygon = readonly (readonly [x: number, y: number])[];
type MusclePolygons = Partial<Record<Muscle, Polygon[]>>;

export interface MuscleRegion {
  muscle: Muscle;
  /** SVG path data. */
  path: string;
}

// prettier-ignore
const BODY_HALF: Polygon = [
  [-1, 1], [-1, 1], [6, 1], [9, 8], [8.5, 16], [5.5, 22], [5.5, 28], [13, 32], [23, 33.5], [28.5, 41], [29, 51],
  [32, 60], [33, 70], [38, 78], [39.5, 92], [40.5, 100], [44.5, 106], [43.5, 116], [38, 117], [35, 108], [35, 101],
  [27.5, 88], [24, 74], [20, 63], [19, 54], [18, 65], [14.8, 79], [17, 90], [20.5, 104], [20.5, 123], [17, 140],
  [17, 148], [19.3, 160], [14.5, 182], [13.5, 190], [18.5, 197], [16, 200], [6.5, 200], [7, 190], [7.3, 182],
  [3.8, 162], [6, 148], [4.3, 138], [1.5, 119], [0.8, 103], [-1, 103], [-1, 103],
];

// prettier-ignore
const FOREARM: Polygon[] = [
  [[30, 73], [33, 72], [36.8, 79], [38.8, 99], [37.4, 99], [32, 84]],
  [[25.4, 75], [28.8, 75], [31, 85], [36.6, 99], [35.2, 99], [28.4, 87]],
];

// prettier-ignore
const FRONT: MusclePolygons = {
  neck: [[[4.6, 22], [4.8, 29], [2.4, 34.5], [0.4, 34.5], [0.8, 25]]],
  traps: [[[5.8, 28.6], [16.5, 34], [9, 34.8], [4, 34.6]]],
  shoulders: [[[15, 35.4], [22.6, 34.6], [27.4, 41], [27.8, 52], [21.6, 47]]],
  chest: [[[0.6, 36.4], [13, 35.8], [20.4, 46], [16.4, 54], [8, 56.4], [0.6, 54]]],
  biceps: [[[20.8, 48], [27.6, 53], [31, 63], [30.6, 72], [25.2, 72.6], [20.8, 61]]],
  forearms: FOREARM,
  abs: [
    [[0.5, 56.4], [7.8, 57.4], [7.8, 64], [0.5, 63.6]],
    [[0.5, 64.6], [7.8, 65], [7.6, 71.6], [0.5, 71.6]],
    [[0.5, 72.6], [7.6, 72.6], [7.4, 79.4], [0.5, 79.8]],
    [[0.5, 80.8], [7.4, 80.4], [6, 91], [3, 98], [0.5, 98]],
    [[8.8, 57.4], [17, 55], [16.4, 66], [13.6, 79], [14.8, 87], [8, 91.4], [8.8, 76]],
  ],
  abductors: [[[12.4, 90], [16, 88.6], [19.4, 103], [19, 109], [14.6, 99]]],
  adductors: [[[9.6, 93], [9.4, 102], [6.4, 117], [4.6, 129], [2.4, 118], [1.8, 103]]],
  quads: [
    [[11.2, 93], [15.6, 106], [15.2, 123], [11.8, 137], [8.2, 122], [8.8, 109]],
    [[16, 103], [19.6, 113], [19.2, 125], [15.8, 139], [13, 137], [16.2, 123]],
    [[7.2, 119], [10.8, 136], [9.6, 142], [6, 141], [5.2, 132]],
  ],
  calves: [
    [[12.6, 150], [16.2, 149], [18, 160], [13.4, 183], [11.6, 183], [11.8, 163]],
    [[6.8, 150], [10, 153], [10.4, 166], [8.8, 180], [4.9, 162]],
  ],
};

// prettier-ignore
const BACK: MusclePolygons = {
  neck: [[[0.5, 19], [4.6, 19.6], [4.6, 27], [0.5, 26]]],
  traps: [[[0.5, 26.8], [5, 28.4], [18, 34], [13, 38], [5, 42], [0.5, 43]]],
  shoulders: [[[14.6, 38.2], [22, 34.2], [27.4, 41], [27.8, 51.4], [21, 45.6]]],
  upperBack: [
    [[0.5, 43.8], [6, 42.6], [12, 39.4], [8.4, 53], [0.5, 66]],
    [[13.2, 39], [20, 46], [18, 52.4], [9.4, 53]],
  ],
  triceps: [[[20.8, 47], [27.8, 52.6], [31.2, 62], [30.6, 71.6], [25.2, 72], [20.8, 61]]],
  forearms: FOREARM,
  lats: [[[8.8, 54], [18, 53.4], [16.8, 66], [12, 80], [7.4, 77], [3.2, 63.6]]],
  lowerBack: [[[0.5, 67], [2.8, 65], [6.6, 78], [13.8, 82], [13.8, 86], [5, 88], [0.5, 93]]],
  abductors: [[[8, 88.2], [15.6, 86.6], [18.8, 101], [15, 93.4]]],
  glutes: [[[0.6, 94], [6, 88.6], [14.4, 94], [18, 105], [12, 111], [1.4, 108]]],
  adductors: [[[1.8, 109.4], [6, 111.4], [4.6, 129], [2.4, 119]]],
  hamstrings: [
    [[12.6, 112], [18.8, 107], [19.4, 123], [15.8, 144], [12.4, 135]],
    [[6.8, 111.4], [11.6, 112], [11.4, 134], [7.4, 145], [5.2, 133]],
  ],
  calves: [
    [[11.8, 147], [15.8, 146], [18.2, 160], [15.6, 172], [11.8, 169]],
    [[7.2, 147], [10.8, 147], [10.8, 170], [7, 174], [4.9, 162]],
    [[8, 175], [11.4, 171], [15, 174], [12.4, 188], [8.8, 188]],
  ],
};

/** Rounds each corner over `roundingRatio` (up to 0.5) of its two edges. */
function traceRoundedPolygon(polygon: Polygon, roundingRatio: number): string {
  const corners = polygon.map(([x, y], index) => {
    const formatTowards = (step: number): string => {
      const [otherX, otherY] = polygon.at((index + step) % polygon.length) ?? [x, y];
      return `${(x + (otherX - x) * roundingRatio).toFixed(2)} ${(y + (otherY - y) * roundingRatio).toFixed(2)}`;
    };
    return `${formatTowards(-1)}Q${x} ${y} ${formatTowards(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

function createRegions(polygons: MusclePolygons): MuscleRegion[] {
  return MUSCLES.flatMap((muscle) => {
    const path = polygons[muscle]?.map((polygon) => traceRoundedPolygon(polygon, 0.35)).join('');
    return path ? [{ muscle, path }] : [];
  });
}

export const BODY_HALF_PATH = traceRoundedPolygon(BODY_HALF, 0.5);
export const MUSCLE_REGIONS = { front: createRegions(FRONT), back: createRegions(BACK) };
