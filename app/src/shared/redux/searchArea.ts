import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { RADIUS_KM } from '@vendor-wallet/contract';

/** About 100 m. A fix wanders by that much, and each new position would be a list not yet saved. */
const SAME_SPOT_DEGREES = 0.001;

interface Point {
  lat: number;
  lng: number;
}

export interface SearchArea {
  center: Point | null;
  /** Null while the area follows the device. */
  townName: string | null;
  radiusKm: number;
}

const nowhere: SearchArea = { center: null, townName: null, radiusKm: RADIUS_KM.initial };

export const isSameSpot = (a: Point, b: Point | null) =>
  !!b && Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_SPOT_DEGREES;

export const searchAreaSlice = createSlice({
  name: 'searchArea',
  initialState: nowhere,
  reducers: {
    townChosen(area, { payload: { name, lat, lng } }: PayloadAction<Point & { name: string }>) {
      area.center = { lat, lng };
      area.townName = name;
    },
    deviceChosen(area, { payload: { lat, lng } }: PayloadAction<Point>) {
      area.center = { lat, lng };
      area.townName = null;
    },
    /** A fix may arrive after a town was chosen, which then stands. */
    deviceLocated(area, { payload: { lat, lng } }: PayloadAction<Point>) {
      if (!area.townName && !isSameSpot({ lat, lng }, area.center)) area.center = { lat, lng };
    },
    radiusSet(area, { payload: radiusKm }: PayloadAction<number>) {
      area.radiusKm = radiusKm;
    },
  },
});

export const { townChosen, deviceChosen, deviceLocated, radiusSet } = searchAreaSlice.actions;
