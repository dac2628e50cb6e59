import { z } from "zod";

import { instantSchema } from "../schemas.ts";

export const vipStatusSchema = z
  .object({ isVip: z.boolean(), vipExpiresAt: instantSchema.nullable() })
  .meta({ id: "VipStatus" });
export type VipStatus = z.infer<typeof vipStatusSchema>;

export function getVipStatus(vipExpiresAt: number | null, now: number): VipStatus {
  return { isVip: vipExpiresAt !== null && vipExpiresAt > now, vipExpiresAt };
}
