import { createContext } from "react";

import type { Services } from "../services/Services";
import { useRequiredContext } from "./useRequiredContext";

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesProvider");
}
