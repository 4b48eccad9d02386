import type { Kysely } from 'kysely';

import type { BillingTables } from './tables/billing';
import type { ModelTables } from './tables/models';

export type DeviceTables = BillingTables & ModelTables;

export type DeviceDatabase = Kysely<DeviceTables>;
