import type { ComponentType } from "react";

import type { ForestId } from "../../../domain/content";
import { FirTree } from "./details/FirTree";
import { Flowers } from "./details/Flowers";
import { Grass } from "./details/Grass";
import { Lantern } from "./details/Lantern";
import { Reeds } from "./details/Reeds";
import { Rice } from "./details/Rice";
import { RiceRack } from "./details/RiceRack";
import { Shell } from "./details/Shell";
import { SnowRabbit } from "./details/SnowRabbit";
import { Starfish } from "./details/Starfish";
import { Stones } from "./details/Stones";
import { FarmHorizon } from "./horizons/FarmHorizon";
import { HighlandHorizon } from "./horizons/HighlandHorizon";
import { HillsHorizon } from "./horizons/HillsHorizon";
import { MeadowHorizon } from "./horizons/MeadowHorizon";
import { SeaHorizon } from "./horizons/SeaHorizon";
import { ToriiHorizon } from "./horizons/ToriiHorizon";
import { TwinPeaksHorizon } from "./horizons/TwinPeaksHorizon";
import { BoardwalkTrail } from "./trails/BoardwalkTrail";
import { SandTrail } from "./trails/SandTrail";
import { StoneTrail } from "./trails/StoneTrail";
import { StreamTrail } from "./trails/StreamTrail";
import type { DetailProps, HorizonProps, TrailProps } from "./types";

type Scene = {
  Horizon: ComponentType<HorizonProps>;
  Trail: ComponentType<TrailProps>;
  details: ComponentType<DetailProps>[];
};

export const SCENES: Record<ForestId, Scene> = {
  personal: { Horizon: HillsHorizon, Trail: SandTrail, details: [Grass, Flowers, Grass, Stones] },
  beginner: { Horizon: MeadowHorizon, Trail: SandTrail, details: [Flowers, Grass, Flowers] },
  kanji: {
    Horizon: ToriiHorizon,
    Trail: StoneTrail,
    details: [Grass, Lantern, Grass, Stones, Flowers],
  },
  idioms: {
    Horizon: FarmHorizon,
    Trail: SandTrail,
    details: [Rice, RiceRack, Flowers, Rice, Rice],
  },
  loanwords: {
    Horizon: SeaHorizon,
    Trail: BoardwalkTrail,
    details: [Starfish, Grass, Shell, Stones, Grass],
  },
  homophones: {
    Horizon: TwinPeaksHorizon,
    Trail: StreamTrail,
    details: [Reeds, Stones, Flowers, Grass],
  },
  advanced: {
    Horizon: HighlandHorizon,
    Trail: SandTrail,
    details: [FirTree, Stones, SnowRabbit, FirTree, Grass],
  },
};
