import type { ComponentType } from "react";

import type { TreeSize } from "../../../domain/tree";

export type SpeciesDrawings = Record<Exclude<TreeSize, "unstarted">, ComponentType>;
