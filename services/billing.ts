import type { HttpClient } from '@/apis/client';

export type CreateBilling = (api: HttpClient) => object;

export const createUpgradeRequestBilling: CreateBilling = () => ({});
