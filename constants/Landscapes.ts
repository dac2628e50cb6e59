import type { ForestId } from "../domain/content";

export type LandscapePalette = {
  /** The base color. Every row has it along its bottom edge. */
  ground: string;
  band: string;
  /** The farthest layer of the horizon: hills, mountains or sea. */
  distance: string;
  trail: string;
  trailEdge: string;
  plant: string;
  flower: string;
  stone: string;
  /** Clouds, snow, foam and walls. */
  highlight: string;
  landmark: string;
  /** The sun in the light scheme and the moon in the dark scheme. */
  sun: string;
};

export const Landscapes: Record<ForestId, Record<"light" | "dark", LandscapePalette>> = {
  personal: {
    light: {
      ground: "#C0D19C",
      band: "#CBD9A9",
      distance: "#DAE0BE",
      trail: "#E9DDBB",
      trailEdge: "#DACFA6",
      plant: "#9BB678",
      flower: "#F0C65E",
      stone: "#A9AF94",
      highlight: "#FBF8EC",
      landmark: "#B9C8BE",
      sun: "#F2D28B",
    },
    dark: {
      ground: "#27341F",
      band: "#2D3C24",
      distance: "#1E2719",
      trail: "#45452F",
      trailEdge: "#3A3C28",
      plant: "#415733",
      flower: "#A08C4C",
      stone: "#485040",
      highlight: "#8C9481",
      landmark: "#2B3833",
      sun: "#E4DDB4",
    },
  },
  beginner: {
    light: {
      ground: "#C9DDA0",
      band: "#D6E5B1",
      distance: "#DFE6C3",
      trail: "#F4E7C6",
      trailEdge: "#E4D6AC",
      plant: "#9FC276",
      flower: "#EE9FB2",
      stone: "#B5B99F",
      highlight: "#FFFBF1",
      landmark: "#D9705C",
      sun: "#F6D488",
    },
    dark: {
      ground: "#293A22",
      band: "#304428",
      distance: "#1F2B1C",
      trail: "#4C4A33",
      trailEdge: "#3F412B",
      plant: "#486537",
      flower: "#A86F7F",
      stone: "#4A5443",
      highlight: "#9BA08C",
      landmark: "#A2584A",
      sun: "#E4DDB4",
    },
  },
  kanji: {
    light: {
      ground: "#B1C7AB",
      band: "#BFD1B8",
      distance: "#B2C0BC",
      trail: "#E6E3D4",
      trailEdge: "#93A690",
      plant: "#83A585",
      flower: "#9C9BCE",
      stone: "#93A196",
      highlight: "#F4F3EA",
      landmark: "#CC5138",
      sun: "#EBB79A",
    },
    dark: {
      ground: "#1F2F28",
      band: "#25372F",
      distance: "#2B3836",
      trail: "#4B554D",
      trailEdge: "#17231E",
      plant: "#385543",
      flower: "#68689A",
      stone: "#3D4A44",
      highlight: "#7E8C86",
      landmark: "#A8452F",
      sun: "#DDE0C8",
    },
  },
  idioms: {
    light: {
      ground: "#DDC888",
      band: "#E7D69C",
      distance: "#DDBB98",
      trail: "#F5EBCF",
      trailEdge: "#CBB274",
      plant: "#B8973F",
      flower: "#CF5538",
      stone: "#B3A585",
      highlight: "#FBF4E0",
      landmark: "#8C6644",
      sun: "#E8925A",
    },
    dark: {
      ground: "#352E1A",
      band: "#3E361E",
      distance: "#2C2218",
      trail: "#554A31",
      trailEdge: "#2B2515",
      plant: "#6E5C2A",
      flower: "#9E4932",
      stone: "#4F4836",
      highlight: "#9A9078",
      landmark: "#5E452E",
      sun: "#EBCF8E",
    },
  },
  loanwords: {
    light: {
      ground: "#EBDCB2",
      band: "#F2E6C3",
      distance: "#8FC2CB",
      trail: "#CFAB7C",
      trailEdge: "#B38D60",
      plant: "#A9B87C",
      flower: "#E68D72",
      stone: "#BFB69D",
      highlight: "#FFFCF2",
      landmark: "#CF5843",
      sun: "#F4CC7C",
    },
    dark: {
      ground: "#353324",
      band: "#3D3A2A",
      distance: "#1C3841",
      trail: "#58472F",
      trailEdge: "#2A2418",
      plant: "#4C5A38",
      flower: "#9C6250",
      stone: "#514F42",
      highlight: "#9AA5A0",
      landmark: "#9E4636",
      sun: "#E4DDB4",
    },
  },
  homophones: {
    light: {
      ground: "#B2D0A8",
      band: "#C1DAB5",
      distance: "#A6C2B8",
      trail: "#92C6D6",
      trailEdge: "#DCE3C2",
      plant: "#84B080",
      flower: "#8C7CC8",
      stone: "#9FAC9E",
      highlight: "#F7FAF2",
      landmark: "#8DAFA6",
      sun: "#F2D28B",
    },
    dark: {
      ground: "#20332A",
      band: "#263C30",
      distance: "#293C38",
      trail: "#284C5A",
      trailEdge: "#33443A",
      plant: "#3A5B44",
      flower: "#6E63A2",
      stone: "#44524B",
      highlight: "#8AA0A0",
      landmark: "#21322F",
      sun: "#DDE0C8",
    },
  },
  advanced: {
    light: {
      ground: "#E3EAEC",
      band: "#F3F6F5",
      distance: "#A9B8CA",
      trail: "#C7D3DE",
      trailEdge: "#D6DFE6",
      plant: "#6E9484",
      flower: "#CC4E48",
      stone: "#9FAAB5",
      highlight: "#FFFFFF",
      landmark: "#8B9DB5",
      sun: "#F0C9A6",
    },
    dark: {
      ground: "#2A343C",
      band: "#333F48",
      distance: "#2B3644",
      trail: "#45535F",
      trailEdge: "#37444E",
      plant: "#3F6357",
      flower: "#A04A48",
      stone: "#4C5863",
      highlight: "#93A3B0",
      landmark: "#212A37",
      sun: "#E0E6E4",
    },
  },
};
