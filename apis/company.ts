import type { Company, UpdateCompanyInput } from '@dockmile/domain/company';

import type { HttpClient } from './client';

export function updateCompany(api: HttpClient, json: UpdateCompanyInput): Promise<Company> {
  return api.sendRequest((routes) => routes.company.$patch({ json }));
}
