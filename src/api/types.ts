import type { components, paths } from './generatedSchema';

export type Schemas = components['schemas'];

type MeResponse = paths['/me']['get']['responses'][200]['content']['application/json'];

export type User = MeResponse['user'];
export type Organization = MeResponse['organization'];

export interface CurrentUser {
    user: User;
    organization: Organization;
}

export interface Page<TItem> {
    items: TItem[];
    nextCursor: string | null;
}
