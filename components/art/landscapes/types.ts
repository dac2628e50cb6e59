import type { LandscapePalette } from "../../../constants/Landscapes";
import type { CubicCurve } from "./geometry";

export type HorizonProps = { palette: LandscapePalette; width: number };
export type TrailProps = { palette: LandscapePalette; curves: CubicCurve[] };
export type DetailProps = { palette: LandscapePalette };
